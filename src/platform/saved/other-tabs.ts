export type KeyListener = (key: string, text: string | null) => void;

/** A phone runs one copy of the app, so nothing else changes its storage. */
export function watchOtherTabs(_listener: KeyListener): void {}
