import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Space } from '@/constants/tokens';
import { currentLocale, useHasLocale } from '@/locales';

import { AppearanceProvider } from './appearance-provider';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  // What failed may be the language itself, and then there are no words but the error's.
  if (!useHasLocale()) return <Text style={styles.bare}>{error.message}</Text>;

  const { common } = currentLocale();
  return (
    <AppearanceProvider>
      <View style={styles.center}>
        <EmptyState
          icon="alert-circle-outline"
          {...common.crashed}
          action={{ label: common.retry, onPress: () => void retry() }}
        />
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center' },
  bare: { padding: Space.xxl },
});
