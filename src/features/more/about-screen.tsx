import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Group } from '@/components/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/locales';

import { CREDITS } from './credits';

const USES = Object.keys(CREDITS) as (keyof typeof CREDITS)[];

export function AboutScreen(): ReactElement {
  const t = useLocale();
  const { about } = t.more;
  return (
    <Screen settings title={t.common.appName} subtitle={about.version(Constants.expoConfig?.version ?? '')}>
      <Text centered>{about.promise}</Text>
      {USES.map((use) => (
        <Group key={use} label={about.uses[use]}>
          {CREDITS[use].map(([source, terms]) => (
            <View key={source}>
              <Text>{`\u2066${source}\u2069`}</Text>
              <Text variant="small" color="muted">
                {about.terms[terms]}
              </Text>
            </View>
          ))}
        </Group>
      ))}
      <Text variant="small" color="muted">
        {about.modelLabelled}
      </Text>
    </Screen>
  );
}
