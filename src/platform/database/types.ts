export type SqlValue = string | number | null;

export interface BundledVolume {
  asset: number;
  version: string;
}

/** One SQLite connection, to which each file is attached under its own name. */
export interface SqlEngine {
  attachBundled(name: string, volume: BundledVolume): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}
