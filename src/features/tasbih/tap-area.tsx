import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ArabicText, Text } from '@/components/ui/text';
import { Motion, Space } from '@/constants/tokens';
import { useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

import type { Phrase } from './phrases';
import { Ring } from './ring';
import { tap } from './store';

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

/**
 * All the room between the phrases and the targets counts, so that it can be tapped without looking.
 * It has no label: a screen reader reads its text, and a label with the count would redraw it on every tap.
 */
export function TapArea({ phrase }: { phrase: Phrase }): ReactElement {
  const t = useLocale();
  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      accessibilityHint={t.tasbih.tapToCount}
      onPress={() => tap(phrase.key)}
      style={({ pressed }) => [styles.area, pressed && styles.pressed]}
    >
      <Words phrase={phrase} />
      <Ring counterKey={phrase.key} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center', gap: Space.md, userSelect: 'none' },
  pressed: { opacity: Motion.pressedOpacity },
});
