import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLoaded } from '@/components/loaded';
import { notify } from '@/components/toast';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { PAGE_COUNT } from '@/lib/quran';
import { currentLocale, useLocale } from '@/locales';

import { ALL_PAGES_BYTES } from './addresses';
import { loadPage } from './page-content';
import {
  countStoredPages,
  deleteAllPages,
  downloadAllPages,
  pausePageDownload,
  resumePageDownload,
  usePageDownload,
} from './page-files';

function reportFailure(): void {
  notify(currentLocale().mushaf.download.unreadable);
}

/** Asks in place, because this card also stands inside a sheet. */
function DeletePages(): ReactElement {
  const t = useLocale();
  const { download } = t.mushaf;
  const [asking, setAsking] = useState(false);
  if (!asking) return <Button kind="danger" label={download.delete} onPress={() => setAsking(true)} />;
  return (
    <>
      <Text variant="small" role="alert">
        {download.deleteWarning}
      </Text>
      <View style={styles.answers}>
        <Button kind="danger" label={t.common.delete} onPress={() => deleteAllPages().catch(reportFailure)} />
        <Button kind="plain" label={t.common.cancel} onPress={() => setAsking(false)} />
      </View>
    </>
  );
}

/** What the page images take, and the download of all of them. */
export function PageStorage(): ReactElement {
  const t = useLocale();
  const { download } = t.mushaf;
  const { stored, running, fault } = usePageDownload();
  useEffect(resumePageDownload, []);
  useEffect(() => {
    if (!running) countStoredPages().catch(reportFailure);
  }, [running]);

  // A build without word boxes never shows the images, so it does not offer them.
  const unusable = useLoaded(loadPage, 1).data?.hasBoxes === false;

  const { count, bytes } = stored ?? { count: 0, bytes: 0 };
  const remaining = t.common.megabytes((ALL_PAGES_BYTES * (PAGE_COUNT - count)) / PAGE_COUNT);
  const size = running ? download.remaining(remaining) : t.common.megabytes(bytes);
  return (
    <Card testID="page-storage" style={styles.card}>
      <Text variant="strong">{download.title}</Text>
      <Text variant="small" color="muted">
        {stored ? download.stored(count, PAGE_COUNT) + t.common.separator + size : t.common.loading}
      </Text>
      <ProgressBar label={download.title} fraction={count / PAGE_COUNT} />
      {fault && (
        <Text variant="small" color="danger" role="alert">
          {t.common.downloadFault[fault]}
        </Text>
      )}
      {running && <Button kind="secondary" icon="pause" label={download.pause} onPress={pausePageDownload} />}
      {unusable && (
        <Text variant="small" color="muted">
          {t.common.contentAbsent.hint}
        </Text>
      )}
      {!running && !unusable && count < PAGE_COUNT && (
        <Button
          icon={fault ? 'refresh' : 'download-outline'}
          label={fault ? t.common.retry : download.start(remaining)}
          onPress={downloadAllPages}
        />
      )}
      {!running && count > 0 && <DeletePages />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.sm },
  answers: { flexDirection: 'row', gap: Space.sm },
});
