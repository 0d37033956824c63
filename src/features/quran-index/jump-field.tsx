import { startTransition, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchField } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { cleanTyped } from '@/lib/digits';
import { useLocale } from '@/locales';

import { describeLimit, describeTarget } from './describe';
import { Badge, IndexRow } from './index-row';
import { resolveJump, type Target } from './jump';
import { prepareNames } from './names';
import { openTarget } from './open';
import { OtherName } from './part-rows';

/** The longest verse fits, with its marks. */
const LONGEST_TEXT = 2000;

const ICONS: Record<Exclude<Target['kind'], 'surah'>, IconName> = {
  verse: 'locate-outline',
  kursi: 'locate-outline',
  page: 'document-text-outline',
  juz: 'layers-outline',
  hizb: 'pie-chart-outline',
  quarter: 'pie-chart-outline',
  search: 'search',
};

interface ResultProps {
  target: Target;
  best: boolean;
  onOpen: (target: Target) => void;
}

function Result({ target, best, onOpen }: ResultProps): ReactElement {
  const t = useLocale();
  const surah = 'verse' in target ? target.verse.surah : target.kind === 'surah' && target.number;
  return (
    <IndexRow
      {...describeTarget(t, target)}
      testID="jump-result"
      current={best}
      badge={
        <Badge>
          {target.kind === 'surah' ? t.n(target.number) : <Icon name={ICONS[target.kind]} size={16} />}
        </Badge>
      }
      aside={surah && <OtherName number={surah} />}
      onPress={() => onOpen(target)}
    />
  );
}

interface Props {
  /** Whether the screen has taken away what stood below the field. */
  alone: boolean;
  onActiveChange: (active: boolean) => void;
}

/** The field and its results. It keeps its own text, so that a keystroke redraws nothing else. */
export function JumpField({ alone, onActiveChange }: Props): ReactElement {
  const t = useLocale();
  const [text, setText] = useState('');
  const { height } = useWindowDimensions();
  const active = cleanTyped(text) !== '';
  const { targets, limit } = resolveJump(text);
  const change = (next: string): void => {
    setText(next);
    startTransition(() => onActiveChange(cleanTyped(next) !== ''));
  };
  const open = (target: Target | undefined): void => {
    if (!target) return;
    Keyboard.dismiss();
    openTarget(target);
    change('');
  };
  return (
    // Unmounting the list is slow, so the first results push it out of sight and it goes after they are painted.
    <View style={[styles.field, active && !alone && { minHeight: height }]}>
      <SearchField
        testID="jump-input"
        label={t.quranIndex.jump}
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={LONGEST_TEXT}
        value={text}
        onFocus={prepareNames}
        onChangeText={change}
        onSubmitEditing={() => open(limit ? undefined : targets[0])}
      />
      {limit && (
        <Text role="alert" color="danger" style={styles.note}>
          {describeLimit(t, limit)}
        </Text>
      )}
      {targets.map((target, index) => (
        // Keyed by place in the list: changing a row's words costs less than mounting a row.
        <Result key={index} target={target} best={index === 0 && !limit} onOpen={open} />
      ))}
      {active && !limit && targets.length === 0 && (
        <Text variant="small" color="muted" style={styles.note}>
          {t.quranIndex.examples}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.sm },
  note: { paddingHorizontal: Space.md, paddingVertical: Space.sm },
});
