import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Size, Space } from '@/constants/tokens';

import { useColors } from '../appearance';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The whole row is the switch. It is drawn here because the system's follows the device's direction, not the app's. */
export function SwitchRow({ label, hint, value, onChange, testID }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.accent : colors.divider },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.muted }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, minHeight: Size.touch },
  words: { flex: 1 },
  track: { flexDirection: 'row', width: 48, padding: Space.xs, borderRadius: Radius.pill },
  on: { justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: Radius.pill },
});
