import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Space } from '@/constants/tokens';
import { AdhkarContinueCard, DailyDhikrCard } from '@/features/adhkar/home-cards';
import { PrayerToday } from '@/features/prayer-times/prayer-today';
import { QuranContinueCard } from '@/features/quran-index/continue-card';
import { TasbihContinueCard } from '@/features/tasbih/continue-card';
import { useLocale } from '@/locales';

export function HomeScreen(): ReactElement {
  const t = useLocale();
  return (
    <Screen tab gutter={Space.lg}>
      <PrayerToday />
      <Section label={t.home.resume}>
        <QuranContinueCard />
        <AdhkarContinueCard />
        <TasbihContinueCard />
      </Section>
      <DailyDhikrCard />
    </Screen>
  );
}
