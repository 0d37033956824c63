import type { ReactElement } from 'react';

import { Group } from '@/components/section';
import { Segments } from '@/components/ui/chips';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { useLocale } from '@/locales';

import { MAX_PAUSE_LENGTHS, MAX_PAUSE_SECONDS, MAX_REPEATS, PLAIN_OPTIONS, type DrillOptions } from './drill';

const PAUSES = {
  none: PLAIN_OPTIONS.pause,
  lengths: { unit: 'lengths', amount: 1 },
  seconds: { unit: 'seconds', amount: 5 },
} as const;

interface Props {
  value: DrillOptions;
  onChange: (value: DrillOptions) => void;
}

export function DrillOptionsForm({ value, onChange }: Props): ReactElement {
  const { repeat, seconds, times } = useLocale().recitation;
  const { each, loops, pause, rest, buildUp, recall } = value;
  const change = (patch: Partial<DrillOptions>): void => onChange({ ...value, ...patch });
  const pauseScale =
    pause.unit === 'lengths'
      ? { min: 0.5, max: MAX_PAUSE_LENGTHS, step: 0.5, format: times }
      : { min: 1, max: MAX_PAUSE_SECONDS, format: seconds };
  return (
    <>
      <Group>
        <Stepper
          label={repeat.each}
          value={each}
          min={1}
          max={MAX_REPEATS}
          onChange={(next) => change({ each: next })}
        />
        {loops !== 'endless' && (
          <Stepper
            label={repeat.loops}
            value={loops}
            min={1}
            max={MAX_REPEATS}
            onChange={(next) => change({ loops: next })}
          />
        )}
        <SwitchRow
          label={repeat.endless}
          value={loops === 'endless'}
          onChange={(on) => change({ loops: on ? 'endless' : 1 })}
        />
        {loops !== 1 && (
          <Stepper
            label={repeat.rest}
            value={rest}
            min={0}
            max={MAX_PAUSE_SECONDS}
            format={seconds}
            onChange={(next) => change({ rest: next })}
          />
        )}
      </Group>
      <Group label={repeat.pause}>
        <Segments<keyof typeof PAUSES>
          label={repeat.pause}
          value={pause.amount === 0 ? 'none' : pause.unit}
          choices={(['none', 'lengths', 'seconds'] as const).map((kind) => ({
            value: kind,
            label: repeat.pauses[kind],
          }))}
          onChange={(kind) => change({ pause: PAUSES[kind] })}
        />
        {pause.amount > 0 && (
          <Stepper
            label={repeat.pauseLength}
            value={pause.amount}
            {...pauseScale}
            onChange={(amount) => change({ pause: { ...pause, amount } })}
          />
        )}
      </Group>
      <Group label={repeat.memorising}>
        <SwitchRow {...repeat.buildUp} value={buildUp} onChange={(on) => change({ buildUp: on })} />
        <SwitchRow {...repeat.recall} value={recall} onChange={(on) => change({ recall: on })} />
      </Group>
    </>
  );
}
