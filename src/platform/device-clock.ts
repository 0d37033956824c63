import { getCalendars } from 'expo-localization';

/** Asked of the system each time, because it changes while the app runs. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** A browser does not tell its user's habit, so there the habit of its language counts. */
export function uses24HourClock(): boolean {
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}
