import { useEffect, useState } from 'react';

import { useLocale } from '@/locales';
import { uses24HourClock } from '@/platform/device-clock';
import { onForeground } from '@/platform/foreground';

import { clockFormat, type ClockFormat } from './labels';

export function useClockFormat(): ClockFormat {
  const [hours24, setHours24] = useState(uses24HourClock);
  useEffect(() => onForeground(() => setHours24(uses24HourClock())), []);
  return clockFormat(useLocale(), hours24);
}
