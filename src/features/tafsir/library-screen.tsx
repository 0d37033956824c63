import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { Spinner } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { notify } from '@/components/toast';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useReadingPosition } from '@/features/quran/places';
import { verseById } from '@/lib/quran';
import { useLocale } from '@/locales';

import { TAFSIR_IDS, type TafsirId } from './books';
import { DownloadControl } from './download-control';
import { deleteTafsir, useLibrary, type BookState } from './library';
import { tafsirHref } from './links';

interface BookProps {
  id: TafsirId;
  state: BookState;
  onDelete: () => void;
}

function BookCard({ id, state, onDelete }: BookProps): ReactElement {
  const t = useLocale();
  const position = useReadingPosition() ?? verseById(1);
  const { title, about } = t.tafsir.books[id];
  const status = t.tafsir.status[state.status];
  return (
    <Card testID={`tafsir-book-${id}`} style={styles.card}>
      <View>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        <Text variant="small" color="muted">
          {about}
        </Text>
        {state.status !== 'running' && (
          <Text variant="label" color={state.status === 'ready' ? 'accent' : 'muted'}>
            {state.status === 'ready' ? t.tafsir.takes(status, t.common.megabytes(state.size)) : status}
          </Text>
        )}
      </View>
      {state.status === 'ready' ? (
        <View style={styles.row}>
          <Button
            icon="book-outline"
            label={t.tafsir.read}
            onPress={() => router.push(tafsirHref(id, position, null))}
            style={styles.fill}
          />
          <IconButton kind="danger" icon="trash-outline" label={t.tafsir.delete(title)} onPress={onDelete} />
        </View>
      ) : (
        <DownloadControl id={id} state={state} kind="secondary" />
      )}
    </Card>
  );
}

export function TafsirLibraryScreen(): ReactElement {
  const t = useLocale();
  const library = useLibrary();
  const [deleting, setDeleting] = useState<TafsirId | null>(null);
  return (
    <Screen title={t.tafsir.library} subtitle={t.tafsir.libraryHint}>
      {library ? (
        <Section>
          {TAFSIR_IDS.map((id) => (
            <BookCard key={id} id={id} state={library[id]} onDelete={() => setDeleting(id)} />
          ))}
        </Section>
      ) : (
        <Spinner />
      )}
      {deleting && (
        <ConfirmSheet
          title={t.tafsir.delete(t.tafsir.books[deleting].title)}
          message={t.tafsir.deleteHint}
          confirmLabel={t.common.delete}
          onConfirm={() => void deleteTafsir(deleting).catch(() => notify(t.tafsir.deleteFailed))}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  fill: { flex: 1 },
});
