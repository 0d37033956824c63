import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors } from './appearance';
import { EmptyState } from './empty-state';

export type Loadable<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retry: () => void }
  | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/**
 * Calls a module-level `load` again whenever the arguments, compared as JSON, change. An answer to
 * earlier arguments is never returned.
 */
export function useLoaded<Args extends unknown[], Data>(
  load: (...args: Args) => Promise<Data>,
  ...args: Args
): Loadable<Data> {
  const [attempt, setAttempt] = useState(0);
  const request = JSON.stringify([attempt, args]);
  const [answer, setAnswer] = useState<{ request: string; result: Loadable<Data> }>();
  const start = useEffectEvent(() => load(...args));

  useEffect(() => {
    let current = true;
    const settle = (result: Loadable<Data>): void => void (current && setAnswer({ request, result }));
    start().then(
      (data) => settle({ status: 'ready', data }),
      () => settle({ status: 'failed', retry: () => setAttempt((count) => count + 1) }),
    );
    return () => void (current = false);
  }, [request]);

  return answer?.request === request ? answer.result : LOADING;
}

export function Spinner(): ReactElement {
  const colors = useColors();
  const t = useLocale();
  return <ActivityIndicator aria-label={t.common.loading} color={colors.accent} style={styles.spinner} />;
}

interface Props<Data> {
  value: Loadable<Data>;
  children?: (data: Data) => ReactNode;
}

/** A spinner, then the content, or an error with retry. */
export function Loaded<Data>({ value, children }: Props<Data>): ReactNode {
  const { loadFailed, retry } = useLocale().common;
  if (value.status === 'loading') return <Spinner />;
  if (value.status === 'ready') return children?.(value.data);
  return (
    <EmptyState icon="alert-circle-outline" {...loadFailed} action={{ label: retry, onPress: value.retry }} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: Space.xl } });
