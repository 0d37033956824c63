import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { BOOKS, downloadSize, type TafsirId } from './books';
import { cancelDownload, downloadTafsir, type BookState } from './library';

interface Props {
  id: TafsirId;
  state: Exclude<BookState, { status: 'ready' }>;
  kind?: 'primary' | 'secondary';
}

/** "Download (size)", then the progress, or the cause of a failure with retry. */
export function DownloadControl({ id, state, kind }: Props): ReactElement {
  const t = useLocale();
  if (state.status === 'running') {
    return (
      <View style={styles.row}>
        <View style={[styles.stack, styles.fill]}>
          <Text variant="small" color="muted">
            {`${t.tafsir[state.phase]} ${t.common.percent(state.fraction)}`}
          </Text>
          <ProgressBar label={t.tafsir.books[id].title} fraction={state.fraction} />
        </View>
        <IconButton kind="secondary" icon="stop" label={t.common.cancel} onPress={() => cancelDownload(id)} />
      </View>
    );
  }
  const failed = state.status === 'failed';
  const causes = { ...t.common.downloadFault, interrupted: t.tafsir.interrupted };
  return (
    <View style={styles.stack}>
      {failed && (
        <Text variant="small" color="danger" role="alert">
          {causes[state.failure]}
        </Text>
      )}
      <Button
        kind={kind}
        icon={failed ? 'refresh' : 'download-outline'}
        label={failed ? t.common.retry : t.tafsir.download(t.common.megabytes(downloadSize(BOOKS[id])))}
        onPress={() => void downloadTafsir(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  stack: { gap: Space.sm },
  fill: { flex: 1 },
});
