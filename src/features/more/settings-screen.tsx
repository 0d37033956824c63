import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { Screen } from '@/components/screen';
import { Group } from '@/components/section';
import { Segments } from '@/components/ui/chips';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { ArabicText, EnglishText, Text } from '@/components/ui/text';
import { ReadingSize } from '@/constants/tokens';
import { ReaderSettings } from '@/features/mushaf/reader-settings';
import { loadVerses } from '@/features/quran/verse-text';
import { NIGHT_MODES, useSettings, useShowTranslation } from '@/features/settings/store';
import { verseById } from '@/lib/quran';
import { LANGUAGES, useLocale } from '@/locales';

const SAMPLE = { from: verseById(1), to: verseById(1) };

export function SettingsScreen(): ReactElement {
  const t = useLocale();
  const words = t.more.settings;
  const settings = useSettings();
  const showTranslation = useShowTranslation();
  const sample = useLoaded(loadVerses, SAMPLE).data?.[0];
  return (
    <Screen settings title={words.title}>
      <Group label={words.language}>
        <Segments
          label={words.language}
          choices={(['device', ...LANGUAGES] as const).map((value) => ({
            value,
            label: words.languages[value],
          }))}
          value={settings.language}
          onChange={(language) => useSettings.update({ language })}
        />
      </Group>
      <Group label={words.nightMode}>
        <Segments
          label={words.nightMode}
          choices={NIGHT_MODES.map((value) => ({ value, label: words.nightModes[value] }))}
          value={settings.nightMode}
          onChange={(nightMode) => useSettings.update({ nightMode })}
        />
        <Text variant="small" color="muted">
          {words.autoHint}
        </Text>
      </Group>
      <Group label={words.reading}>
        <SwitchRow
          label={words.showTranslation}
          value={showTranslation}
          onChange={(shown) => useSettings.update({ showTranslation: shown })}
        />
        <Stepper
          label={words.fontSize}
          value={settings.fontSize}
          min={ReadingSize.min}
          max={ReadingSize.max}
          step={2}
          onChange={(fontSize) => useSettings.update({ fontSize })}
        />
        <ArabicText script="quran" centered>
          {sample?.text}
        </ArabicText>
        {showTranslation && (
          <EnglishText color="muted" centered>
            {sample?.translation}
          </EnglishText>
        )}
      </Group>
      <Group label={words.mushaf}>
        <ReaderSettings />
      </Group>
      <NavRow
        icon="location-outline"
        title={t.prayer.location.title}
        onPress={() => router.push('/location')}
      />
    </Screen>
  );
}
