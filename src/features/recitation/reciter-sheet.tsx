import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceList } from '@/components/ui/choice-list';
import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/locales';

import { usePreferences, useReciter } from './preferences';
import { RECITERS } from './reciters';

interface Props {
  onClose: () => void;
  /** False on the downloads screen, which needs no way to itself. */
  offerDownloads?: boolean;
}

export function ReciterSheet({ onClose, offerDownloads = true }: Props): ReactElement {
  const t = useLocale();
  const chosen = useReciter();
  const choose = (reciter: string): void => {
    usePreferences.update({ reciter });
    onClose();
  };
  const openDownloads = (): void => {
    onClose();
    router.push('/downloads/recitation');
  };
  return (
    <Sheet
      title={t.recitation.reciter}
      onClose={onClose}
      testID="reciter-sheet"
      footer={
        offerDownloads && (
          <Button
            kind="secondary"
            icon="download-outline"
            label={t.recitation.downloads.open}
            onPress={openDownloads}
          />
        )
      }
    >
      <ChoiceList
        label={t.recitation.reciter}
        value={chosen.id}
        onChange={choose}
        choices={RECITERS.map(({ id, name, timingsUrl }) => ({
          value: id,
          label: name[t.language],
          hint: timingsUrl ? t.recitation.marksWords : undefined,
        }))}
      />
    </Sheet>
  );
}
