import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/section';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useClockFormat } from '@/features/prayer-times/use-clock-format';
import { sequence } from '@/lib/numbers';
import { useLocale } from '@/locales';

import { minuteOf, timeOf, useReminderSettings, type Routine } from './store';

const HOURS = sequence(0, 23);
const MINUTES = sequence(0, 11).map((step) => step * 5);

interface GridProps {
  label: string;
  values: number[];
  chosen: number;
  format: (value: number) => string;
  onChoose: (value: number) => void;
}

function Grid({ label, values, chosen, format, onChoose }: GridProps): ReactElement {
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={format(value)}
            active={value === chosen}
            onPress={() => onChoose(value)}
            style={styles.cell}
          />
        ))}
      </View>
    </Section>
  );
}

interface Props {
  label: string;
  /** Names the time where the row's short label is not beside it. */
  title: string;
  entry: `${Routine}Time` | 'activeFrom' | 'activeTo';
}

/** A saved time of day, with the sheet that changes it. Each tap in the sheet is saved. */
export function TimeRow({ label, title, entry }: Props): ReactElement {
  const t = useLocale();
  const clock = useClockFormat();
  const time = minuteOf(useReminderSettings((settings) => settings[entry]));
  const [open, setOpen] = useState(false);
  const [hour, minute] = [Math.floor(time / 60), time % 60];
  const save = (next: number): void => useReminderSettings.update({ [entry]: timeOf(next) });
  const close = (): void => setOpen(false);
  const named = `${title}: ${clock.time(time)}`;
  return (
    <View style={styles.row}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Button
        kind="secondary"
        icon="time-outline"
        label={clock.time(time)}
        aria-label={named}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={named} onClose={close} footer={<Button label={t.reminders.done} onPress={close} />}>
          <Grid
            label={t.reminders.hour}
            values={HOURS}
            chosen={hour}
            format={clock.hour}
            onChoose={(next) => save(next * 60 + minute)}
          />
          <Grid
            label={t.reminders.minute}
            values={MINUTES}
            chosen={minute}
            format={(value) => t.n(timeOf(value).slice(3))}
            onChoose={(next) => save(hour * 60 + next)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  label: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.xs },
  // Six to a row.
  cell: { flexBasis: '14.5%', flexGrow: 1, paddingHorizontal: 0 },
});
