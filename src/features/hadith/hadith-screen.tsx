import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { Screen } from '@/components/screen';
import { Group } from '@/components/section';
import { share } from '@/components/share';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ArabicText, EnglishText } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useShowTranslation } from '@/features/settings/store';
import { parseWholeNumber } from '@/lib/digits';
import { useLocale } from '@/locales';

import { ChapterHeading } from './chapter-heading';
import { hadithShareText, numbersOf, titleOf } from './labels';
import { Missing } from './missing';
import { bookHref, loadHadithDetail, placeInBook, type HadithDetail } from './queries';

function StepButton({ label, id }: { label: string; id: number | null }): ReactElement {
  return (
    <Button
      kind="secondary"
      label={label}
      disabled={id === null}
      onPress={() => router.setParams({ id: String(id) })}
      style={styles.step}
    />
  );
}

function Reader({ hadith, book, previousId, nextId }: HadithDetail): ReactElement {
  const t = useLocale();
  const translated = useShowTranslation();
  return (
    <Screen
      title={t.hadith.number(numbersOf(hadith))}
      subtitle={t.hadith.collection}
      actions={
        <>
          <FavoriteButton filled kind="hadith" refId={hadith.id} />
          <IconButton
            icon="share-social-outline"
            label={t.common.share}
            onPress={() => share(hadithShareText(t, hadith, translated))}
          />
        </>
      }
      footer={
        <View style={styles.steps}>
          <StepButton label={t.hadith.previous} id={previousId} />
          <StepButton label={t.hadith.next} id={nextId} />
        </View>
      }
    >
      <ChapterHeading hadith={hadith} style={styles.chapter} />
      <Card style={styles.texts}>
        <ArabicText selectable testID="hadith-text">
          {hadith.text}
        </ArabicText>
        {translated && (
          <EnglishText selectable testID="hadith-translation">
            {hadith.translation}
          </EnglishText>
        )}
      </Card>
      {translated && hadith.narrator !== null && (
        <Group label={t.hadith.narrator}>
          <EnglishText testID="hadith-narrator">{hadith.narrator}</EnglishText>
        </Group>
      )}
      <NavRow
        icon="library-outline"
        title={titleOf(t, book)}
        detail={t.hadith.placeInBook(book.number, placeInBook(hadith))}
        onPress={() => router.push(bookHref(book.number))}
      />
    </Screen>
  );
}

export function HadithScreen({ id }: { id: string }): ReactElement {
  const t = useLocale();
  const detail = useLoaded(loadHadithDetail, parseWholeNumber(id, 1, Infinity) ?? 0);
  if (detail.data) return <Reader {...detail.data} />;
  return (
    <Screen>
      <Loaded value={detail}>{() => <Missing hint={t.hadith.noSuchHadith} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chapter: { textAlign: 'center' },
  texts: { gap: Space.md, padding: Space.lg },
  steps: { flexDirection: 'row', gap: Space.sm },
  step: { flex: 1 },
});
