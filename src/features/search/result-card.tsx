import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingScale } from '@/components/appearance';
import { TappableCard } from '@/components/ui/card';
import { ArabicText, EnglishText, Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { MarkedText } from '@/features/tafsir/marked-text';
import { useLocale } from '@/locales';

import type { Result } from './results';

/** A snippet is for recognising, so it is smaller than the text that it opens. */
const SIZES = { quran: 21, arabic: 18 };

export function ResultCard({ result }: { result: Result }): ReactElement {
  const t = useLocale();
  const scale = useReadingScale();
  const { face, snippet } = result;
  const [title, detail] = [result.title(t), result.detail?.(t)];
  const marked = <MarkedText text={snippet.text} span={snippet.span} />;
  return (
    <TappableCard
      testID={`search-result-${result.key}`}
      label={[title, detail, snippet.text].filter(Boolean).join(', ')}
      onPress={() => router.push(result.href)}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="label" color="accent" style={styles.shrinks}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" style={styles.shrinks}>
            {detail}
          </Text>
        ) : null}
      </View>
      {face === 'latin' ? (
        <EnglishText>{marked}</EnglishText>
      ) : (
        <ArabicText script={face === 'quran' ? 'quran' : 'naskh'} size={Math.round(SIZES[face] * scale)}>
          {marked}
        </ArabicText>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: Space.md },
  shrinks: { flexShrink: 1 },
});
