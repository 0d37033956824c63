import type { ReactElement } from 'react';

import { useLocale } from '@/locales';

import { Button } from './ui/button';
import { Sheet } from './ui/sheet';
import { Text } from './ui/text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props): ReactElement {
  const t = useLocale();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button kind="danger" label={confirmLabel} onPress={confirm} />
      <Button kind="plain" label={t.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
