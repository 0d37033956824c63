import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useClock } from '@/components/use-clock';
import { Radius, Space } from '@/constants/tokens';
import { sequence } from '@/lib/numbers';
import { dateOf, dayOf, FRIDAY, wallClock, weekdayOf } from '@/lib/zoned-time';
import { useLocale, type Locale } from '@/locales';

import { hijriDate } from './hijri';
import { dayLabel, hijriLabel } from './labels';
import { MOMENTS } from './names';
import { usePrayerSettings, type Place } from './store';
import { timesOn, type DayTimes } from './timetable';
import { useClockFormat } from './use-clock-format';

/** Seven columns share a phone's width, so the system's large text can grow them only a little. */
const CELL = { variant: 'caption', centered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

/** "Rajab – Sha'ban 1448 AH" */
function hijriSpan(t: Locale, days: DayTimes[]): string {
  const dates = days.flatMap(({ day }) => hijriDate(day) ?? []);
  const months = new Set(dates.map(({ month }) => t.prayer.hijriMonths[month - 1]));
  const last = dates.at(-1);
  return last ? `${[...months].join(' – ')} ${t.prayer.hijriYear(last.year)}` : '';
}

interface RowProps {
  times: DayTimes;
  zone: string;
  isToday: boolean;
  clock: ReturnType<typeof useClockFormat>;
}

function Row({ times: { day, at, estimated }, zone, isToday, clock }: RowProps): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const hijri = hijriDate(day);
  const cells = MOMENTS.map((moment) => ({ moment, minute: wallClock(zone, at[moment]).minute }));
  const spoken = cells.map(({ moment, minute }) => `${t.prayer.names[moment]} ${clock.time(minute)}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[dayLabel(t, day), hijriLabel(t, day), ...spoken].join(', ')}
      testID={`month-day-${dateOf(day).day}`}
      style={[styles.row, { borderColor: colors.track }, isToday && { backgroundColor: colors.currentRow }]}
    >
      <View style={styles.date}>
        <Text {...CELL} color={isToday || weekdayOf(day) === FRIDAY ? 'accent' : 'text'}>
          {`${t.prayer.shortWeekdays[weekdayOf(day)]} ${t.n(dateOf(day).day)}${estimated ? '*' : ''}`}
        </Text>
        <Text {...CELL} color="muted" style={styles.light}>
          {hijri && t.prayer.month.hijriDate(hijri.day, hijri.month)}
        </Text>
      </View>
      {cells.map(({ moment, minute }) => (
        <Text
          key={moment}
          {...CELL}
          color={isToday ? 'accent' : moment === 'sunrise' ? 'muted' : 'text'}
          style={[styles.cell, styles.time, !isToday && styles.light]}
        >
          {clock.bare(minute)}
        </Text>
      ))}
    </View>
  );
}

export function MonthTable({ place }: { place: Place }): ReactElement {
  const t = useLocale();
  const clock = useClockFormat();
  const calculation = usePrayerSettings();
  const today = useClock('minute', (now) => wallClock(place.timeZone, now).day);
  const [monthsAhead, setMonthsAhead] = useState(0);

  const current = dateOf(today);
  const startOf = (ahead: number): number => dayOf({ ...current, month: current.month + ahead, day: 1 });
  const { year, month } = dateOf(startOf(monthsAhead));
  const days = sequence(startOf(monthsAhead), startOf(monthsAhead + 1) - 1).map((day) =>
    timesOn(place, calculation, day),
  );

  return (
    <View style={styles.month}>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t.prayer.month.previous}
          onPress={() => setMonthsAhead(monthsAhead - 1)}
        />
        <View aria-live="polite" style={styles.cell}>
          <Text variant="strong" role="heading" centered>
            {`${t.prayer.months[month - 1]} ${t.n(year)}`}
          </Text>
          <Text variant="small" color="muted" centered>
            {hijriSpan(t, days)}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t.prayer.month.next}
          onPress={() => setMonthsAhead(monthsAhead + 1)}
        />
      </View>
      {days.some(({ estimated }) => estimated) && (
        <Text variant="small" color="muted">{`* ${t.prayer.estimated}`}</Text>
      )}
      <Card style={styles.table}>
        <View aria-hidden style={styles.head}>
          <View style={styles.date} />
          {MOMENTS.map((moment) => (
            <View key={moment} style={styles.cell}>
              <Text {...CELL} color="muted" style={styles.name}>
                {t.prayer.names[moment]}
              </Text>
            </View>
          ))}
        </View>
        <View role="list">
          {days.map((times, index) => (
            <Row
              key={index}
              times={times}
              zone={place.timeZone}
              isToday={times.day === today}
              clock={clock}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: Space.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  table: { padding: 0, borderRadius: Radius.card, overflow: 'hidden' },
  head: { flexDirection: 'row', paddingVertical: Space.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: Space.xs, borderTopWidth: 1 },
  date: { flex: 1.45 },
  cell: { flex: 1, minWidth: 0 },
  // On the narrowest phones, a long name borrows room from the short ones beside it.
  name: { alignSelf: 'center', width: 64, maxWidth: 64, fontSize: 11, fontWeight: '400' },
  time: { fontSize: 13, fontVariant: ['tabular-nums'] },
  light: { fontWeight: '400' },
});
