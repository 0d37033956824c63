import { useState, type ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { Group, Section } from '@/components/section';
import { Segments } from '@/components/ui/chips';
import { ChoiceList } from '@/components/ui/choice-list';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/locales';

import { ASR_METHODS, METHODS, PRAYERS, SHORT_NIGHT_RULES, type Method } from './names';
import { LIMITS, usePrayerSettings, type Place } from './store';
import { defaultMethod, hasShortNights } from './timetable';

function Hint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" color="muted">
      {children}
    </Text>
  );
}

function MethodRow({ place }: { place: Place }): ReactElement {
  const words = useLocale().prayer;
  const method = usePrayerSettings((settings) => settings.method);
  const [open, setOpen] = useState(false);
  const usual = words.methods[defaultMethod(place)];
  const choose = (chosen: Method | null): void => {
    usePrayerSettings.update({ method: chosen });
    setOpen(false);
  };
  return (
    <Section label={words.method}>
      <NavRow
        testID="prayer-method"
        title={method ? words.methods[method] : usual}
        detail={method ? undefined : words.usualMethod}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={words.method} onClose={() => setOpen(false)}>
          <ChoiceList
            label={words.method}
            choices={[
              { value: null, label: words.usualMethod, hint: usual },
              ...METHODS.map((value) => ({ value, label: words.methods[value] })),
            ]}
            value={method}
            onChange={choose}
          />
        </Sheet>
      )}
    </Section>
  );
}

export function CalculationSettings({ place }: { place: Place }): ReactElement {
  const words = useLocale().prayer;
  const { method, asrMethod, shortNightRule, offsets } = usePrayerSettings();
  // This method has its own rule for short nights, and ignores any other.
  const hasOwnRule = (method ?? defaultMethod(place)) === 'MoonsightingCommittee';
  return (
    <>
      <MethodRow place={place} />
      <Group label={words.asrMethod}>
        <Segments
          label={words.asrMethod}
          choices={ASR_METHODS.map((value) => ({ value, label: words.asrMethods[value] }))}
          value={asrMethod}
          onChange={(value) => usePrayerSettings.update({ asrMethod: value })}
        />
        <Hint>{words.asrHint}</Hint>
      </Group>
      {hasShortNights(place) && !hasOwnRule && (
        <Group label={words.shortNightRule}>
          <Segments
            label={words.shortNightRule}
            choices={SHORT_NIGHT_RULES.map((value) => ({ value, label: words.shortNightRules[value] }))}
            value={shortNightRule}
            onChange={(value) => usePrayerSettings.update({ shortNightRule: value })}
          />
          <Hint>{words.shortNightHint}</Hint>
        </Group>
      )}
      <Group label={words.offsets}>
        {PRAYERS.map((prayer) => (
          <Stepper
            key={prayer}
            label={words.names[prayer]}
            value={offsets[prayer]}
            min={-LIMITS.offset}
            max={LIMITS.offset}
            format={words.signed}
            onChange={(value) => usePrayerSettings.update({ offsets: { ...offsets, [prayer]: value } })}
          />
        ))}
        <Hint>{words.offsetsHint}</Hint>
      </Group>
    </>
  );
}
