import { useEffect, useState, type ReactElement } from 'react';

import { Group } from '@/components/section';
import { Segments } from '@/components/ui/chips';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/locales';

import { setSleepTimer } from './controls';
import { Speed, usePreferences, useReciter } from './preferences';
import { useRecitation } from './state';

const SLEEP_MINUTES = [0, 5, 15, 30, 60];

function TimeLeft({ at }: { at: number }): ReactElement {
  const t = useLocale();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 10_000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="small" color="muted">
      {t.recitation.player.sleepsIn(Math.max(1, Math.round((at - now) / 60_000)))}
    </Text>
  );
}

export function ListeningOptions(): ReactElement {
  const { player, times } = useLocale().recitation;
  const { speed, markWords } = usePreferences();
  const sleep = useRecitation((state) => state.sleep);
  const reciter = useReciter();
  return (
    <>
      <Group>
        <Stepper
          label={player.speed}
          value={speed}
          {...Speed}
          format={times}
          onChange={(next) => usePreferences.update({ speed: next })}
        />
        <SwitchRow
          label={player.markWords}
          hint={reciter.timingsUrl ? undefined : player.noTimings}
          value={markWords}
          onChange={(on) => usePreferences.update({ markWords: on })}
        />
      </Group>
      <Group label={player.sleep}>
        <Segments
          label={player.sleep}
          choices={SLEEP_MINUTES.map((value) => ({
            value,
            label: value ? player.minutes(value) : player.sleepOff,
          }))}
          value={sleep?.minutes ?? 0}
          onChange={setSleepTimer}
        />
        {sleep && <TimeLeft key={sleep.at} at={sleep.at} />}
      </Group>
    </>
  );
}
