import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { useLocale } from '@/locales';

import type { PlayStatus } from './now-playing';

interface Props {
  status: PlayStatus;
  onPress: () => void;
  testID?: string;
}

export function PlayButton({ status, ...rest }: Props): ReactElement {
  const t = useLocale();
  if (status === 'failed')
    return <IconButton kind="primary" icon="refresh" label={t.common.retry} {...rest} />;
  const action = status === 'paused' ? 'play' : 'pause';
  return <IconButton kind="primary" icon={action} label={t.player[action]} {...rest} />;
}
