import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingScale } from '@/components/appearance';
import { ArabicText, EnglishText } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import type { Script } from '@/lib/search-key';

import { MarkedText, type Span } from './marked-text';
import { paragraphsOf } from './paragraphs';

/** Commentary is set smaller than the verses and supplications that it stands beside. */
const PROSE_SIZE = 19;

export interface Mark extends Span {
  /** Gives the place of the marked paragraph among its siblings. */
  onPlaced: (y: number) => void;
}

interface Props {
  text: string;
  script: Script;
  mark?: Mark;
}

/** The paragraphs of an explanation, as children of the view around it. */
export function EntryText({ text, script, mark }: Props): ReactElement[] {
  const size = Math.round(PROSE_SIZE * useReadingScale());
  return paragraphsOf(text).map(({ start, text: words }) => {
    const span = mark ? { start: mark.start - start, end: mark.end - start } : null;
    const content = <MarkedText text={words} span={span} />;
    const holdsMark = span && span.start >= 0 && span.start < words.length;
    return (
      <View
        key={start}
        testID="tafsir-text"
        style={styles.paragraph}
        onLayout={holdsMark ? ({ nativeEvent }) => mark?.onPlaced(nativeEvent.layout.y) : undefined}
      >
        {script === 'arabic' ? (
          <ArabicText selectable size={size}>
            {content}
          </ArabicText>
        ) : (
          <EnglishText selectable>{content}</EnglishText>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({ paragraph: { paddingHorizontal: Space.xs } });
