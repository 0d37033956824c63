import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/chips';
import { useLocale } from '@/locales';

import { CalculationSettings } from './calculation-settings';
import { DayCard } from './day-card';
import { placeLabel } from './labels';
import { MonthTable } from './month-table';
import { PlaceChooser } from './place-chooser';
import { usePrayerSettings } from './store';

const VIEWS = ['month', 'calculation', 'adhan'] as const;

/** The adhan switches belong to reminders, which ranks above this feature, so the route passes them in. */
export function PrayerTimesScreen({ adhan }: { adhan: ReactNode }): ReactElement {
  const t = useLocale();
  const { title, location, views } = t.prayer;
  const place = usePrayerSettings((settings) => settings.place);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');

  if (!place) {
    return (
      <Screen key="no place" title={title} subtitle={`${t.prayer.noPlaceHint} ${location.privacy}`}>
        <PlaceChooser />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={placeLabel(t, place)}
      actions={
        <IconButton
          icon="location-outline"
          label={location.change}
          onPress={() => router.push('/location')}
        />
      }
    >
      <DayCard place={place} testIDPrefix="day-time" />
      <Segments
        label={views.label}
        choices={VIEWS.map((value) => ({ value, label: views[value] }))}
        value={view}
        onChange={setView}
      />
      {view === 'month' && <MonthTable place={place} />}
      {view === 'calculation' && <CalculationSettings place={place} />}
      {view === 'adhan' && adhan}
    </Screen>
  );
}
