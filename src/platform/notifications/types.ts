export type Channel = 'adhan' | 'reminders' | 'messages';

/** Once at an instant, or by the device's clock each day or week. `minute` counts from midnight; weekday 0 is Sunday. */
export type Timing = { at: number } | { minute: number; weekday?: number };

export interface Notice {
  /** Scheduling under an id that is pending replaces that notification. */
  id: string;
  channel: Channel;
  timing: Timing;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface Access {
  permission: 'granted' | 'askable' | 'denied' | 'unsupported';
  /** False while Android is free to deliver late. */
  exact: boolean;
}

/** The system's local notifications. */
export interface Notifier {
  /** How many may be pending. Nothing in the library guards it. */
  capacity(): number;
  access(): Promise<Access>;
  askPermission(): Promise<void>;
  askExactTiming(): Promise<void>;
  openSettings(): Promise<void>;
  /** Creates or renames Android's channels. Returns those that the user has switched off. */
  declareChannels(names: Record<Channel, string>): Promise<Channel[]>;
  pendingIds(): Promise<string[]>;
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, the one that launched the app included, until the result is called. */
  onTap(open: (href: string) => void): () => void;
}
