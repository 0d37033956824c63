import type { Notifier } from './types';

const nothing = (): Promise<void> => Promise.resolve();

/** A closed page cannot wake itself, so a browser delivers no reminders. */
export const notifier: Notifier = {
  capacity: () => Infinity,
  access: () => Promise.resolve({ permission: 'unsupported', exact: true }),
  askPermission: nothing,
  askExactTiming: nothing,
  openSettings: nothing,
  declareChannels: () => Promise.resolve([]),
  pendingIds: () => Promise.resolve([]),
  schedule: () => Promise.reject(new Error('A browser cannot schedule notifications')),
  cancel: nothing,
  onTap: () => () => undefined,
};
