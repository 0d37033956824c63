import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { ReadingSize } from '@/constants/tokens';
import { useSettings, useShowTranslation } from '@/features/settings/store';
import { useLocale } from '@/locales';

/** The two reading settings, within reach of the text that they change. */
export function TextSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useLocale();
  const size = useSettings((settings) => settings.fontSize);
  const translated = useShowTranslation();
  return (
    <Sheet title={t.adhkar.textOptions} onClose={onClose}>
      <Stepper
        label={t.adhkar.fontSize}
        value={size}
        min={ReadingSize.min}
        max={ReadingSize.max}
        step={2}
        onChange={(fontSize) => useSettings.update({ fontSize })}
      />
      <SwitchRow
        label={t.adhkar.translation}
        value={translated}
        onChange={(showTranslation) => useSettings.update({ showTranslation })}
      />
    </Sheet>
  );
}
