import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useColors } from '@/components/appearance';

/** Offsets in a text: the end is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A text with one part marked, to stand inside a text component. The span may lie partly or wholly outside. */
export function MarkedText({ text, span }: { text: string; span: Span | null }): ReactElement {
  const colors = useColors();
  const start = Math.max(0, span?.start ?? 0);
  const end = span?.end ?? 0;
  if (end <= start || start >= text.length) return <>{text}</>;
  return (
    <>
      {text.slice(0, start)}
      <Text testID="match" style={{ backgroundColor: colors.recited }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </>
  );
}
