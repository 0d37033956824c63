import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Button } from '@/components/ui/button';
import { TappableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SECOND, useClock, useMinute } from '@/components/use-clock';
import { Motion, Radius, Space } from '@/constants/tokens';
import { wallClock } from '@/lib/zoned-time';
import { useLocale } from '@/locales';
import { deviceTimeZone } from '@/platform/device-clock';

import { DayCard } from './day-card';
import { HeroPattern } from './hero-pattern';
import { durationLabel, hijriLabel, placeLabel } from './labels';
import { usePrayerSettings, type Place } from './store';
import { nextPrayer } from './timetable';
import { useClockFormat } from './use-clock-format';

const openPrayerTimes = (): void => router.push('/prayer-times');

/** The only part that renders every second, and only while its screen is in view. */
function Countdown({ until }: { until: number }): ReactElement {
  const t = useLocale();
  const seconds = useClock(useIsFocused() ? 'second' : 'never', (now) =>
    Math.max(0, Math.ceil((until - now) / SECOND)),
  );
  return (
    <Text color="paper" testID="prayer-countdown" style={styles.digits}>
      {t.prayer.remaining(durationLabel(t, seconds))}
    </Text>
  );
}

function Hero({ place }: { place: Place }): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const clock = useClockFormat();
  const now = useMinute();
  const next = nextPrayer(place, usePrayerSettings(), now);
  const nextLine = next ? t.prayer.named(t.prayer.names[next.prayer], clock.at(place.timeZone, next.at)) : '';
  return (
    <TappableCard
      fill="ink"
      label={`${placeLabel(t, place)}. ${t.prayer.next}: ${nextLine}`}
      onPress={openPrayerTimes}
      style={[styles.hero, { borderColor: colors.outline }]}
    >
      <HeroPattern />
      <View style={styles.place}>
        <Icon name={place.automatic ? 'navigate' : 'location'} size={16} color="gold" />
        <Text color="paper" numberOfLines={1} style={styles.placeName}>
          {placeLabel(t, place)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text color="paper" maxFontSizeMultiplier={1.2} style={[styles.clock, styles.digits]}>
          {clock.at(place.timeZone, now)}
        </Text>
        <Text variant="strong" color="gold" testID="prayer-next" style={styles.next}>
          {nextLine}
        </Text>
        {next && <Countdown until={next.at} />}
      </View>
    </TappableCard>
  );
}

function NoPlace(): ReactElement {
  const t = useLocale();
  const colors = useColors();
  const today = useClock('minute', (now) => wallClock(deviceTimeZone(), now).day);
  return (
    <View style={[styles.hero, { backgroundColor: colors.ink, borderColor: colors.outline }]}>
      <HeroPattern />
      <Text variant="label" color="gold">
        {hijriLabel(t, today)}
      </Text>
      <View style={styles.words}>
        <Text variant="subheading" color="paper">
          {t.prayer.title}
        </Text>
        <Text variant="small" color="paper">
          {t.prayer.noPlaceHint}
        </Text>
        <Button
          kind="secondary"
          icon="location-outline"
          label={t.prayer.setLocation}
          onPress={() => router.push('/location')}
          style={styles.setLocation}
        />
      </View>
    </View>
  );
}

/** The top of Home: the next prayer and today's times, or the way to set a place. */
export function PrayerToday(): ReactElement {
  const place = usePrayerSettings((settings) => settings.place);
  if (!place) return <NoPlace />;
  return (
    <View style={styles.today}>
      <Hero place={place} />
      {/* A screen reader reads the rows one by one, and has the hero as its button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openPrayerTimes}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <DayCard place={place} testIDPrefix="prayer-time" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: Motion.pressedOpacity },
  today: { gap: Space.md },
  hero: {
    justifyContent: 'space-between',
    gap: Space.md,
    minHeight: 230,
    padding: Space.lg,
    borderRadius: Radius.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
  place: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  placeName: { flexShrink: 1 },
  words: { gap: Space.xs },
  clock: { fontSize: 44, lineHeight: 54, fontWeight: '600' },
  next: { fontSize: 18, lineHeight: 26 },
  digits: { fontVariant: ['tabular-nums'] },
  setLocation: { alignSelf: 'flex-start', marginTop: Space.sm },
});
