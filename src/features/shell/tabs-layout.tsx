import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/appearance';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Size, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

const ICONS = {
  index: 'home',
  adhkar: 'sunny',
  quran: 'book',
  tasbih: 'radio-button-on',
  more: 'grid',
} as const;
const TABS = Object.keys(ICONS) as (keyof typeof ICONS)[];

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const t = useLocale();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.page, borderColor: colors.outline, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const selected = state.index === index;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              label={t.common.tabs[name]}
              onPress={() => navigateToTab(route.key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, selected && { backgroundColor: colors.card }]}>
                <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={22} color={color} />
              </View>
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t.common.tabs[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: Size.content },
  tab: { flex: 1, alignItems: 'center', gap: Space.xxs, paddingVertical: Space.sm - Space.xxs },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: Radius.pill,
  },
});
