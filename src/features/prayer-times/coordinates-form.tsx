import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/section';
import { notify } from '@/components/toast';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { MAX_COORDINATE_LENGTH, readPosition, type Axis } from './coordinates';
import { placeAt } from './locating';
import { LIMITS, type Place } from './store';

const AXES: Axis[] = ['latitude', 'longitude'];

export function CoordinatesForm({ onChoose }: { onChoose: (place: Place) => void }): ReactElement {
  const t = useLocale();
  const words = t.prayer.location;
  const [typed, setTyped] = useState({ latitude: '', longitude: '', name: '' });
  const [wrong, setWrong] = useState<Axis[]>([]);

  const submit = (): void => {
    const result = readPosition(typed);
    if ('wrong' in result) return setWrong(result.wrong);
    const name = typed.name.trim();
    placeAt(result.position, 'typed').then(
      (place) => onChoose(name ? { ...place, name: { en: name, ar: name } } : place),
      () => notify(t.common.loadFailed.hint),
    );
  };
  const change = (field: keyof typeof typed, text: string): void => {
    setTyped((before) => ({ ...before, [field]: text }));
    setWrong((axes) => axes.filter((axis) => axis !== field));
  };

  return (
    <Section label={words.byCoordinates}>
      <View style={styles.pair}>
        {AXES.map((axis) => (
          <View key={axis} style={styles.half}>
            <Field
              label={words[axis]}
              value={typed[axis]}
              onChangeText={(text) => change(axis, text)}
              onSubmitEditing={submit}
              error={wrong.includes(axis) ? words.outOfRange(LIMITS[axis]) : null}
              maxLength={MAX_COORDINATE_LENGTH}
              // A phone's decimal pad has no minus sign.
              keyboardType={process.env.EXPO_OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <Text variant="small" color="muted">
        {words.pasteHint}
      </Text>
      <Field
        label={words.name}
        value={typed.name}
        onChangeText={(text) => change('name', text)}
        onSubmitEditing={submit}
        maxLength={LIMITS.placeName}
      />
      <Button kind="secondary" label={words.save} onPress={submit} style={styles.save} />
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: Space.sm },
  half: { flex: 1 },
  save: { marginTop: Space.sm },
});
