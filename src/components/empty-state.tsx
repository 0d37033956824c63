import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { useColors } from './appearance';
import { Button } from './ui/button';
import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void; testID?: string };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={26} color="muted" />
      </View>
      <Text variant="strong" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color="muted" centered>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** For content that the build could not download. */
export function ContentAbsent(): ReactElement {
  const t = useLocale();
  return <EmptyState icon="cloud-offline-outline" {...t.common.contentAbsent} />;
}

/** For a link that names nothing: says what is wrong and offers a way on, by default Home. */
export function BadLink({ hint, action }: Pick<Props, 'hint' | 'action'>): ReactElement {
  const { notFound, goHome } = useLocale().common;
  const wayOn = action ?? { label: goHome, onPress: () => router.replace('/') };
  return (
    <EmptyState icon="compass-outline" title={notFound.title} hint={hint ?? notFound.hint} action={wayOn} />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: Space.sm, paddingVertical: Space.xl, paddingHorizontal: Space.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: Radius.pill,
  },
  action: { marginTop: Space.sm },
});
