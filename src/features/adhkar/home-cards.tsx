import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { Section } from '@/components/section';
import { TappableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/components/use-today';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { loadDailyDhikr } from './daily';
import { DhikrText } from './dhikr-text';
import { finishedCount, useLastCategory, useProgress } from './progress';
import { categoryHref, dhikrHref, loadCategoryAdhkar } from './queries';

/** The category last opened, or the morning adhkar, with today's progress. */
export function AdhkarContinueCard(): ReactNode {
  const t = useLocale();
  const day = useToday();
  const slug = useLastCategory((state) => state.lastCategory) ?? 'morning';
  const adhkar = useLoaded(loadCategoryAdhkar, slug).data ?? [];
  const finished = useProgress((progress) => finishedCount(progress, adhkar, day));
  const [first] = adhkar;
  return (
    <NavRow
      testID="continue-adhkar"
      icon="sunny-outline"
      title={first?.categoryTitle[t.language] ?? t.common.tabs.adhkar}
      detail={first ? t.adhkar.progress(finished, adhkar.length) : t.adhkar.allCategories}
      onPress={() => router.push(first ? categoryHref(slug) : '/adhkar')}
    />
  );
}

export function DailyDhikrCard(): ReactNode {
  const t = useLocale();
  const daily = useLoaded(loadDailyDhikr, useToday());
  return (
    <Section label={t.adhkar.daily}>
      <Loaded value={daily}>
        {(dhikr) =>
          dhikr && (
            <TappableCard
              testID="daily-dhikr"
              label={dhikr.text}
              onPress={() => router.push(dhikrHref(dhikr))}
              style={styles.daily}
            >
              <DhikrText dhikr={dhikr} />
              <Text variant="small" color="muted">
                {dhikr.categoryTitle[t.language]}
              </Text>
            </TappableCard>
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ daily: { gap: Space.sm, padding: Space.lg } });
