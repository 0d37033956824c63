import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`. Only the real one changes the zone of `Date` and `Intl`.
const { env } = runInThisContext('process');

/** Either side of UTC, a half-hour zone, and zones whose clocks change at midnight. */
export const DEVICE_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Asia/Tehran',
  'Africa/Cairo',
];

/** Call at the top of a file or a `describe`. Returns a function that moves the device again. */
export function withDeviceZone(zone) {
  let original;
  beforeEach(() => {
    original = env.TZ;
    env.TZ = zone;
  });
  afterEach(() => {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  });
  return (other) => void (env.TZ = other);
}

// Import this file first, so that expo-localization reports the zone in force, as a phone's does.
jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true },
  ],
}));
