import type { ReactElement } from 'react';

import { BadLink } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <BadLink />
    </Screen>
  );
}
