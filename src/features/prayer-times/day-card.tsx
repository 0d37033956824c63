import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useClock, useMinute } from '@/components/use-clock';
import { Radius, Space } from '@/constants/tokens';
import { wallClock, zoneOffset } from '@/lib/zoned-time';
import { useLocale } from '@/locales';
import { deviceTimeZone } from '@/platform/device-clock';

import { dayLabel, hijriLabel, placeLabel } from './labels';
import { MOMENTS } from './names';
import { usePrayerSettings, type Place } from './store';
import { nextPrayer, timesOn } from './timetable';
import { useClockFormat } from './use-clock-format';

interface Props {
  place: Place;
  /** Each time gets the test id `PREFIX-fajr` and so on. */
  testIDPrefix: string;
}

/** Today's times under today's two dates. The next prayer is marked. */
export function DayCard({ place, testIDPrefix }: Props): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const clock = useClockFormat();
  const calculation = usePrayerSettings();
  const now = useMinute();
  const phoneOffset = useClock('minute', (instant) => zoneOffset(deviceTimeZone(), instant));
  const today = wallClock(place.timeZone, now).day;
  const { at, estimated } = timesOn(place, calculation, today);
  const next = nextPrayer(place, calculation, now);
  const notes = [
    ...(estimated ? [t.prayer.estimated] : []),
    ...(zoneOffset(place.timeZone, now) === phoneOffset ? [] : [t.prayer.otherClock(placeLabel(t, place))]),
  ];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.dates]}>
        <Text variant="label" color="accent" testID={`${testIDPrefix}-hijri`}>
          {hijriLabel(t, today)}
        </Text>
        <Text variant="small" color="muted">
          {dayLabel(t, today)}
        </Text>
      </View>
      {MOMENTS.map((moment) => {
        const isNext = next?.day === today && next.prayer === moment;
        const look = {
          variant: isNext ? 'strong' : moment === 'sunrise' ? 'small' : 'body',
          color: isNext ? 'accent' : moment === 'sunrise' ? 'muted' : 'text',
        } as const;
        return (
          <View
            key={moment}
            accessible
            style={[styles.row, isNext && { backgroundColor: colors.currentRow }]}
          >
            {isNext && <View style={[styles.edge, { backgroundColor: colors.gold }]} />}
            <Text {...look}>{t.prayer.names[moment]}</Text>
            <Text {...look} testID={`${testIDPrefix}-${moment}`} style={styles.time}>
              {clock.at(place.timeZone, at[moment])}
            </Text>
          </View>
        );
      })}
      {notes.map((note) => (
        <Text key={note} variant="small" color="muted" style={styles.note}>
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.sm, borderRadius: Radius.tappable },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 40,
    paddingHorizontal: Space.md,
    borderRadius: Radius.row,
    overflow: 'hidden',
  },
  dates: { flexWrap: 'wrap', alignContent: 'center', columnGap: Space.sm, paddingVertical: Space.sm },
  edge: { position: 'absolute', insetInlineStart: 0, top: 0, bottom: 0, width: 3 },
  time: { fontVariant: ['tabular-nums'] },
  note: { paddingHorizontal: Space.md, paddingVertical: Space.xs },
});
