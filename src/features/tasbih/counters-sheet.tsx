import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { NavRow } from '@/components/nav-row';
import { Section } from '@/components/section';
import { notify } from '@/components/toast';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { phraseName } from './phrases';
import { choosePhrase, removeCounter, useCounters, useCurrentPhrase, usePhrases } from './store';

export function CountersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useLocale();
  const counters = useCounters();
  const current = useCurrentPhrase();
  const rows = usePhrases()
    .flatMap((phrase) => {
      const counter = counters[phrase.key];
      return counter ? [{ key: phrase.key, name: phraseName(t, phrase), counter }] : [];
    })
    .sort((a, b) => b.counter.updatedAt - a.counter.updatedAt);
  const open = (key: string): void => {
    choosePhrase(key);
    onClose();
  };
  return (
    <Sheet title={t.tasbih.counters} onClose={onClose}>
      {rows.length === 0 && <EmptyState icon="radio-button-on-outline" {...t.tasbih.noCounters} />}
      <Section>
        {rows.map(({ key, name, counter }) => (
          <View key={key} style={styles.row}>
            <View style={styles.counter}>
              <NavRow
                testID="tasbih-saved-counter"
                title={name}
                detail={t.tasbih.standing(counter)}
                end={key === current.key ? <Icon name="checkmark" /> : undefined}
                onPress={() => open(key)}
              />
            </View>
            <IconButton
              kind="plain"
              icon="trash-outline"
              label={t.tasbih.remove(name)}
              onPress={() => notify(t.tasbih.removed, { label: t.common.undo, onPress: removeCounter(key) })}
            />
          </View>
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.xs },
  counter: { flex: 1 },
});
