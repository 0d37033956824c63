import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TappableCard } from '@/components/ui/card';
import { ArabicText, EnglishText, Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { arabicPreview, englishPreview, numbersOf } from './labels';
import { hadithHref, type Hadith } from './queries';

export function HadithRow({ hadith }: { hadith: Hadith }): ReactElement {
  const t = useLocale();
  const inEnglish = useShowTranslation() && t.language === 'en';
  const title = t.hadith.number(numbersOf(hadith));
  const preview = inEnglish ? englishPreview(hadith.translation) : arabicPreview(hadith.text);
  const Preview = inEnglish ? EnglishText : ArabicText;
  return (
    <TappableCard
      testID={`hadith-${hadith.id}`}
      label={`${title}, ${preview}`}
      onPress={() => router.push(hadithHref(hadith.id))}
      style={styles.row}
    >
      <Text variant="label" color="accent">
        {title}
      </Text>
      <Preview numberOfLines={3}>{preview}</Preview>
    </TappableCard>
  );
}

const styles = StyleSheet.create({ row: { gap: Space.xs } });
