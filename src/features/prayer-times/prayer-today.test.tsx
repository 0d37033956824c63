import { withDeviceZone } from '@/testing/device-zone';

import { act, render, screen } from '@testing-library/react-native';

import { loadLocale } from '@/locales';
import { loadSaved } from '@/platform/saved';
import { MAKKAH } from '@/testing/places';

import { PrayerToday } from './prayer-today';
import { usePrayerSettings } from './store';
import * as timetable from './timetable';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

withDeviceZone('Asia/Riyadh');

const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function showAt(time) {
  jest.useFakeTimers({ now: Date.parse(time) });
  await Promise.all([loadSaved(), loadLocale('en')]);
  usePrayerSettings.update({ place: MAKKAH });
  await render(<PrayerToday />);
}

test('within a minute only the countdown renders, and at zero the next prayer takes over', async () => {
  const computed = jest.spyOn(timetable, 'nextPrayer');
  await showAt('2027-02-20T18:20:00+03:00');
  computed.mockClear();
  await wait(59);
  expect(screen.getByTestId('prayer-countdown')).toHaveTextContent('0:00:01 left');
  expect(computed).not.toHaveBeenCalled();

  await wait(1);
  expect(computed).toHaveBeenCalled();
  expect(screen.getByTestId('prayer-next')).toHaveTextContent('Isha · 20:21');
  expect(screen.getByTestId('prayer-countdown')).toHaveTextContent('2:00:00 left');
});

test("the day turns at the place's midnight", async () => {
  await showAt('2027-02-07T23:59:59+03:00');
  expect(screen.getByTestId('prayer-time-hijri')).toHaveTextContent('30 Sha’ban 1448 AH');
  await wait(1);
  expect(screen.getByTestId('prayer-time-hijri')).toHaveTextContent('1 Ramadan 1448 AH');
});
