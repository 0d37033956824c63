import { STATIONS } from './stations';

export function publicAddresses(): string[] {
  return STATIONS.map(({ url }) => url);
}
