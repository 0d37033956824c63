import { useKeepAwake } from 'expo-keep-awake';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewInstance, type ViewInstance } from 'react-native';

import { useReducedMotion } from '@/components/appearance';
import { Screen } from '@/components/screen';
import { notify } from '@/components/toast';
import { Button, IconButton } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';
import { vibrate } from '@/platform/haptics';

import { DhikrCard } from './dhikr-card';
import {
  finishedCount,
  moveCount,
  nextUnfinished,
  resetCategory,
  useLastCategory,
  useProgress,
} from './progress';
import type { Dhikr } from './queries';
import { TextSheet } from './text-sheet';

const FIRST_VIEW_CARDS = 4;

interface Props {
  adhkar: [Dhikr, ...Dhikr[]];
  /** The card that a link names. */
  linked: Dhikr | undefined;
  day: string;
}

export function Reader({ adhkar, linked, day }: Props): ReactElement {
  const t = useLocale();
  const still = useReducedMotion();
  const [first] = adhkar;
  const { category } = first;
  const finished = useProgress((progress) => finishedCount(progress, adhkar, day));
  const [canUndo, setCanUndo] = useState(false);
  const [adjusting, setAdjusting] = useState(false);
  const taps = useRef<Dhikr[]>([]);
  const scroller = useRef<ScrollViewInstance>(null);
  const cards = useRef(new Map<Dhikr, ViewInstance | null>());
  const [opening] = useState(() => linked ?? nextUnfinished(useProgress.getState(), adhkar, day) ?? first);
  const [placed, setPlaced] = useState(false);
  // Shaping Arabic is slow, so the cards beyond the first view wait until that view has been drawn.
  const drawn = useDeferredValue(placed)
    ? adhkar
    : adhkar.slice(0, adhkar.indexOf(opening) + FIRST_VIEW_CARDS);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => useLastCategory.update({ lastCategory: category }), [category]);

  function show(dhikr: Dhikr | undefined, animated = !still): void {
    const content = scroller.current?.getInnerViewRef();
    if (!dhikr || !content) return;
    cards.current.get(dhikr)?.measureLayout(content, (_, top) => {
      scroller.current?.scrollTo({ y: dhikr === first ? 0 : top - Space.sm, animated });
    });
  }

  function place(): void {
    if (!placed) show(opening, false);
    setPlaced(true);
  }

  function tap(dhikr: Dhikr): void {
    const remaining = moveCount(dhikr, day, -1);
    if (remaining === null) return;
    taps.current.push(dhikr);
    setCanUndo(true);
    if (remaining > 0) return;
    if (dhikr.repeat > 1) vibrate();
    const start = adhkar.indexOf(dhikr);
    const next = nextUnfinished(useProgress.getState(), adhkar, day, start);
    show(next);
  }

  function undo(): void {
    const dhikr = taps.current.pop();
    setCanUndo(taps.current.length > 0);
    if (dhikr && moveCount(dhikr, day, 1) === 1) show(dhikr);
  }

  function reset(): void {
    taps.current = [];
    setCanUndo(false);
    notify(t.adhkar.wasReset, { label: t.common.undo, onPress: resetCategory(category) });
    show(first);
  }

  const actions = (
    <>
      <IconButton icon="text" label={t.adhkar.textOptions} onPress={() => setAdjusting(true)} />
      <IconButton icon="refresh" label={t.adhkar.reset} onPress={reset} />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <View style={styles.progress}>
        <Text variant="label" color="muted" aria-live="polite">
          {finished === adhkar.length ? t.adhkar.completed : t.adhkar.progress(finished, adhkar.length)}
        </Text>
        <ProgressBar label={t.adhkar.today} fraction={finished / adhkar.length} />
      </View>
      {finished === adhkar.length && <Button label={t.adhkar.startAgain} onPress={reset} />}
      <IconButton icon="arrow-undo" label={t.adhkar.undoTap} disabled={!canUndo} onPress={undo} />
    </View>
  );
  return (
    <Screen
      title={first.categoryTitle[t.language]}
      subtitle={t.adhkar.tapToCount}
      actions={actions}
      footer={footer}
      scrollRef={scroller}
    >
      <View onLayout={place} style={styles.cards}>
        {drawn.map((dhikr) => (
          <View key={dhikr.id} collapsable={false} ref={(view) => void cards.current.set(dhikr, view)}>
            <DhikrCard dhikr={dhikr} day={day} marked={dhikr === linked} onTap={tap} />
          </View>
        ))}
      </View>
      {adjusting && <TextSheet onClose={() => setAdjusting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: Space.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: Space.sm, minHeight: Size.touch },
  progress: { flex: 1, gap: Space.xs, paddingHorizontal: Space.sm },
});
