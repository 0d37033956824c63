import type { KeyListener } from './other-tabs';

export function watchOtherTabs(listener: KeyListener): void {
  window.addEventListener('storage', ({ key }) => {
    // The event's own value may be older than a write that this tab has made since.
    if (key !== null) listener(key, localStorage.getItem(key));
  });
}
