import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segments } from '@/components/ui/chips';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { Brightness, PAGE_VIEWS, useReaderPreferences } from './preferences';

/** Rows for a group of settings: how pages are shown, and how bright their ink is at night. */
export function ReaderSettings(): ReactElement {
  const t = useLocale();
  const { display } = t.mushaf;
  const { view, nightBrightness } = useReaderPreferences();
  return (
    <View style={styles.rows}>
      <Text>{display.view}</Text>
      <Segments
        label={display.view}
        choices={PAGE_VIEWS.map((value) => ({ value, label: display.views[value] }))}
        value={view}
        onChange={(value) => useReaderPreferences.update({ view: value })}
      />
      <Stepper
        label={display.brightness}
        value={nightBrightness}
        min={Brightness.min}
        max={Brightness.max}
        step={10}
        format={(value) => t.common.percent(value / 100)}
        onChange={(value) => useReaderPreferences.update({ nightBrightness: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: Space.md } });
