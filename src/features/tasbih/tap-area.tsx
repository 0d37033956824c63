import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/tokens';
import { useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { phraseName, type Phrase } from './phrases';
import { Ring } from './ring';
import { tap, useCounter } from './store';

function Words({ phrase: { text, translation } }: { phrase: Phrase }): ReactElement {
  const translated = useShowTranslation();
  return (
    <View>
      {/[\u0621-\u064A]/.test(text) ? (
        <ArabicText size={30} centered>
          {text}
        </ArabicText>
      ) : (
        <Text variant="subheading" centered>
          {text}
        </Text>
      )}
      {translated && translation ? (
        <Text variant="small" color="muted" centered>
          {translation}
        </Text>
      ) : null}
    </View>
  );
}

/** All the room between the phrases and the targets counts, so that it can be tapped without looking. */
export function TapArea({ phrase }: { phrase: Phrase }): ReactElement {
  const t = useLocale();
  // Only a screen reader needs this, so it waits until the count is drawn.
  const counter = useDeferredValue(useCounter(phrase.key));
  return (
    <Touchable
      testID="tasbih-tap"
      label={`${phraseName(t, phrase)}: ${t.tasbih.standing(counter)}`}
      accessibilityHint={t.tasbih.tapToCount}
      onPress={() => tap(phrase.key)}
      style={styles.area}
    >
      <Words phrase={phrase} />
      <Ring counterKey={phrase.key} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center', gap: Space.md, userSelect: 'none' },
});
