import { useEffect, useState } from 'react';

import { ensureFile, fileStore, type LocalFile } from '@/platform/files';
import { onForeground } from '@/platform/foreground';

import { pageFile, usePageDownload } from './page-files';

/** After this long without its image, a page offers the download of all pages. */
const PATIENCE_MS = 2000;

export interface PageImageState {
  uri: string | null;
  /** The cache did not have it when asked, so text stands in until it is drawn. */
  uncached: boolean;
  /** It failed, or is slow to come. */
  lacking: boolean;
}

const UNKNOWN: PageImageState = { uri: null, uncached: false, lacking: false };
const LACKING: PageImageState = { uri: null, uncached: true, lacking: true };

/** A page's image, from the cache or else the network. `reject` drops a stored file that cannot be drawn. */
export function usePageImage(
  page: number,
  wanted: boolean,
  inView: boolean,
): PageImageState & { reject: () => void } {
  const [state, setState] = useState(UNKNOWN);
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [wasInView, setWasInView] = useState(inView);
  // A page that failed as a neighbour tries again when it is turned to.
  if (inView !== wasInView) {
    setWasInView(inView);
    if (inView && failed) setAttempt(attempt + 1);
  }

  useEffect(() => {
    if (!wanted) return;
    const remote = pageFile(page);
    const leave = new AbortController();
    const report = (patch: Partial<PageImageState>): void => {
      if (!leave.signal.aborted) setState((before) => ({ ...before, ...patch }));
    };
    let slow: ReturnType<typeof setTimeout> | undefined;

    async function obtain(): Promise<LocalFile | null> {
      const cached = await fileStore.open(remote.key);
      if (cached) return cached;
      report({ uncached: true });
      slow = setTimeout(() => report({ lacking: true }), PATIENCE_MS);
      await ensureFile(remote, leave.signal);
      return fileStore.open(remote.key);
    }

    const obtained = obtain().catch(() => null);
    void obtained.then((file) => {
      clearTimeout(slow);
      report(file ? { uri: file.uri, lacking: false } : LACKING);
      if (!leave.signal.aborted) setFailed(!file);
    });
    return () => {
      report({ uri: null });
      leave.abort();
      void obtained.then((file) => file?.release());
    };
  }, [page, wanted, attempt]);

  // Returning to the app, or any progress of the full download, suggests that the network is back.
  useEffect(() => {
    if (!failed) return;
    const retry = (): void => {
      setFailed(false);
      setAttempt((count) => count + 1);
    };
    const stops = [onForeground(retry), usePageDownload.subscribe(({ running }) => running && retry())];
    return () => stops.forEach((stop) => stop());
  }, [failed]);

  const reject = (): void => {
    setState(LACKING);
    void fileStore.remove(pageFile(page).key).then(() => setFailed(true));
  };
  return { ...(wanted ? state : UNKNOWN), reject };
}
