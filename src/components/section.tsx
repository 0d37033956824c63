import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Space } from '@/constants/tokens';

import { Card } from './ui/card';
import { Text } from './ui/text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="muted" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

interface Props {
  label?: string;
  children: ReactNode;
}

/** Rows, 8 apart, under a label. */
export function Section({ label, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      {children}
    </View>
  );
}

/** Settings that share one card. */
export function Group({ label, children }: Props): ReactElement {
  return (
    <Section label={label}>
      <Card style={styles.group}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', paddingHorizontal: Space.xs },
  section: { gap: Space.sm },
  group: { gap: Space.md },
});
