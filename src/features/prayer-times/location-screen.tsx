import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack, Screen } from '@/components/screen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/locales';

import { placeLabel, positionLabel } from './labels';
import { PlaceChooser } from './place-chooser';
import { usePrayerSettings } from './store';

export function LocationScreen(): ReactElement {
  const t = useLocale();
  const words = t.prayer.location;
  const place = usePrayerSettings((settings) => settings.place);
  const navigation = useNavigation();
  // The device may be found after the user has left this screen.
  const leave = (): void => void (navigation.isFocused() && goBack());
  return (
    <Screen title={words.title} subtitle={words.privacy}>
      {place && (
        <Card accessible testID="current-place">
          <Text variant="strong">{placeLabel(t, place)}</Text>
          {[place.name && positionLabel(t, place), place.timeZone, place.automatic && words.automatic].map(
            (line) =>
              line && (
                <Text key={line} variant="small" color="muted">
                  {line}
                </Text>
              ),
          )}
        </Card>
      )}
      <PlaceChooser onChosen={leave} />
    </Screen>
  );
}
