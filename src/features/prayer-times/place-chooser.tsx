import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { Section } from '@/components/section';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { foldText } from '@/lib/fold';
import { useLocale, type Locale } from '@/locales';
import type { LocationFault } from '@/platform/location';

import { cityPlace, MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, searchCities, type City } from './cities';
import { CoordinatesForm } from './coordinates-form';
import { placeLabel } from './labels';
import { locateMe } from './locating';
import { usePrayerSettings, type Place } from './store';

interface Props {
  onChoose: (place: Place) => void;
}

/** Provinces have no Arabic names, so they are left out beside an Arabic one. */
function areaLabel(t: Locale, city: City): string {
  const arabic = t.language === 'ar';
  const country = (arabic && city.country_ar) || city.country_en;
  return city.province && !(arabic && city.name_ar) ? t.prayer.compass.pair(city.province, country) : country;
}

function CityResults({ typed, onChoose }: Props & { typed: string }): ReactElement {
  const t = useLocale();
  return (
    <Loaded value={useLoaded(searchCities, typed)}>
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState icon="search-outline" title={t.common.noMatches} hint={t.prayer.location.noCity} />
        ) : (
          cities.map((city) => (
            <NavRow
              key={city.id}
              testID="city-result"
              title={placeLabel(t, cityPlace(city))}
              detail={areaLabel(t, city)}
              onPress={() => onChoose(cityPlace(city))}
            />
          ))
        )
      }
    </Loaded>
  );
}

function CitySearch({ onChoose }: Props): ReactElement {
  const words = useLocale().prayer.location;
  const [typed, setTyped] = useState('');
  return (
    <Section label={words.byCity}>
      <SearchField
        label={words.searchCity}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_QUERY_LENGTH}
      />
      {foldText(typed).length >= MIN_QUERY_LENGTH && <CityResults typed={typed} onChoose={onChoose} />}
    </Section>
  );
}

/** The three ways to set the place: the device, a city, or coordinates. It saves the choice. */
export function PlaceChooser({ onChosen }: { onChosen?: () => void }): ReactElement {
  const words = useLocale().prayer.location;
  const [search, setSearch] = useState<LocationFault | 'locating' | null>(null);

  const findMe = async (): Promise<void> => {
    setSearch('locating');
    const fault = await locateMe();
    setSearch(fault);
    if (!fault) onChosen?.();
  };
  const choose = (place: Place): void => {
    usePrayerSettings.update({ place });
    onChosen?.();
  };

  return (
    <View style={styles.chooser}>
      <Section>
        <Button
          testID="use-my-location"
          icon="navigate"
          label={search === 'locating' ? words.locating : words.useMine}
          disabled={search === 'locating'}
          onPress={() => void findMe()}
        />
        {search && search !== 'locating' && (
          <Text variant="small" color="danger" role="alert" centered>
            {words.faults[search]}
          </Text>
        )}
      </Section>
      <CitySearch onChoose={choose} />
      <CoordinatesForm onChoose={choose} />
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: Space.lg } });
