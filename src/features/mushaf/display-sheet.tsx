import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { ReadingSize } from '@/constants/tokens';
import { NIGHT_MODES, useSettings } from '@/features/settings/store';
import { useLocale } from '@/locales';

import { ReaderSettings } from './reader-settings';

interface Props {
  onDownload: () => void;
  onClose: () => void;
}

export function DisplaySheet({ onDownload, onClose }: Props): ReactElement {
  const { display, download } = useLocale().mushaf;
  const { nightMode, fontSize } = useSettings();
  return (
    <Sheet title={display.title} onClose={onClose}>
      <ReaderSettings />
      <Text>{display.nightMode}</Text>
      <Segments
        label={display.nightMode}
        choices={NIGHT_MODES.map((value) => ({ value, label: display.nightModes[value] }))}
        value={nightMode}
        onChange={(value) => useSettings.update({ nightMode: value })}
      />
      <Stepper
        label={display.fontSize}
        value={fontSize}
        min={ReadingSize.min}
        max={ReadingSize.max}
        step={2}
        onChange={(value) => useSettings.update({ fontSize: value })}
      />
      <Button kind="secondary" icon="download-outline" label={download.prompt} onPress={onDownload} />
    </Sheet>
  );
}
