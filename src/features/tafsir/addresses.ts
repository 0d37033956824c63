import { BOOKS } from './books';

export function publicAddresses(): string[] {
  return Object.values(BOOKS).flatMap(({ files }) => files.map(({ url }) => url));
}
