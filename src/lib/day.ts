import { lightFormat } from 'date-fns/lightFormat';

/** The device's calendar day, as YYYY-MM-DD. */
export function dayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
