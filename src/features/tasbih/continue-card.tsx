import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { useLocale } from '@/locales';

import { phraseName } from './phrases';
import { useCounter, useCurrentPhrase } from './store';

export function TasbihContinueCard(): ReactElement {
  const t = useLocale();
  const phrase = useCurrentPhrase();
  const counter = useCounter(phrase.key);
  return (
    <NavRow
      testID="continue-tasbih"
      icon="radio-button-on-outline"
      title={`${t.common.tabs.tasbih}: ${phraseName(t, phrase)}`}
      detail={t.tasbih.standing(counter)}
      onPress={() => router.navigate('/tasbih')}
    />
  );
}
