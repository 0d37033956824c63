import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { pagesInView, useReader, useReaderState } from './reader';

/** Stands under a text page whose image could not be had. */
export function DownloadPrompt(): ReactNode {
  const t = useLocale();
  const reader = useReader();
  const shown = useReaderState(
    (state) => state.bars && pagesInView(state).some((page) => state.lacksImage[page]),
  );
  if (!shown) return null;
  return (
    <Button
      kind="quiet"
      icon="download-outline"
      label={t.mushaf.download.prompt}
      onPress={() => reader.setState({ sheet: { kind: 'download' } })}
      style={styles.prompt}
    />
  );
}

const styles = StyleSheet.create({ prompt: { alignSelf: 'center', marginTop: Space.sm } });
