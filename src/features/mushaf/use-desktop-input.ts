export interface DesktopInput {
  /** Null while a sheet or another screen has the keyboard. */
  onTurn: ((by: number) => void) | null;
  onScroll: (by: number) => void;
}

/** A phone has no arrow keys or wheel. The result is a ref for the stage. */
export function useDesktopInput(_input: DesktopInput): ((stage: unknown) => void) | undefined {
  return undefined;
}
