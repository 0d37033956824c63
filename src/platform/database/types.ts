export type SqlValue = string | number | null;

export interface BundledVolume {
  asset: number;
  version: string;
}

export interface StoredVolume {
  name: string;
  size: number;
}

/** A volume being written, on a connection of its own. Nothing else sees it until it is kept. */
export interface Draft {
  run(sql: string, params?: SqlValue[]): Promise<void>;
  /** Stores it under its name in one step. */
  keep(): Promise<void>;
  /** Removes what was not kept. */
  discard(): Promise<void>;
}

/** One SQLite connection, to which each file is attached under its own name. */
export interface SqlEngine {
  attachBundled(name: string, volume: BundledVolume): Promise<void>;
  attachStored(name: string): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  startDraft(name: string): Promise<Draft>;
  listStored(): Promise<StoredVolume[]>;
  removeStored(name: string): Promise<void>;
}
