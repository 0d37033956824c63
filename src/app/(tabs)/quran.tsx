import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useLocale } from '@/locales';

export default function Route(): ReactElement {
  return (
    <Screen tab title={useLocale().common.tabs.quran}>
      {null}
    </Screen>
  );
}
