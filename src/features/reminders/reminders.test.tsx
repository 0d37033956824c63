import { DEVICE_ZONES, withDeviceZone } from '@/testing/device-zone';
import { gps } from '@/testing/fake-expo-location';
import { phone } from '@/testing/fake-expo-notifications';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { PRAYERS, recordOf } from '@/features/prayer-times/names';
import { usePrayerSettings } from '@/features/prayer-times/store';
import { DAY, MINUTE } from '@/lib/zoned-time';
import { loadLocale } from '@/locales';
import { engine } from '@/platform/database/engine';
import { loadSaved, useSavedStatus } from '@/platform/saved';
import { CAIRO, calculation, MAKKAH } from '@/testing/places';

import { syncReminders } from './reconcile';
import { ReminderService } from './reminder-service';
import { RemindersScreen } from './reminders-screen';
import { useReminderSettings } from './store';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

const DEFAULTS = useReminderSettings.getState();
const adhan = recordOf(PRAYERS, () => true);
const EVERYTHING = {
  adhan,
  fridayOn: true,
  morningOn: true,
  eveningOn: true,
  messageEveryHours: 1,
  activeTo: '08:00',
};
const DENIED = 'Notifications are off in system settings';

let foregroundListeners;

/** Does something, then lets every promise and timer of the next second run. */
const after =
  (action) =>
  async (...args) => {
    await action(...args);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  };
const launch = after(() =>
  render(
    <>
      <ReminderService />
      <RemindersScreen />
    </>,
  ),
);
const press = after((role, name) => fireEvent.press(screen.getByRole(role, { name })));
const change = after((action) => act(async () => void (await action())));
const reopen = () => change(() => foregroundListeners.forEach((listener) => listener('active')));
const adhans = () => phone.pending().filter(({ trigger }) => trigger.channelId === 'adhan');
const local = (instant) => new Date(instant).toLocaleString('sv').slice(0, 16);

beforeAll(loadSaved);
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-17T10:00:10Z') });
  jest.clearAllMocks();
  foregroundListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  };
  gps.reset();
  await loadLocale('en');
  useReminderSettings.update(DEFAULTS);
  usePrayerSettings.update({ ...calculation(), place: MAKKAH });
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => phone.reset(os));

  describe.each(DEVICE_ZONES)('in %s', (zone) => {
    withDeviceZone(zone);

    test('check 12: the Friday reminder at 09:00 is scheduled for next Friday 09:00', async () => {
      phone.permission = 'undetermined';
      await launch();
      expect(phone.questions).toBe(0);
      await press('switch', 'Friday reminder');

      expect(phone.questions).toBe(1);
      expect(phone.pending()).toMatchObject([
        { trigger: { type: 'weekly', weekday: 6, hour: 9, minute: 0 } },
      ]);
      expect(local(phone.pending()[0].due)).toBe('2027-02-19 09:00');
      expect(phone.pending()[0].content.body).toMatch(/Al-Kahf.*prayers upon the Prophet.*supplication/);
      expect(screen.getByTestId('upcoming-reminder')).toHaveTextContent(
        'Friday reminderFriday 19 February09:00',
      );
    });

    test('five openings leave one notification a prayer, none in the past', async () => {
      useReminderSettings.update({ adhan });
      await launch();
      for (let opening = 0; opening < 5; opening++) {
        jest.setSystemTime(Date.now() + 0.4 * DAY);
        phone.deliver();
        await reopen();
        const times = adhans().map(({ due }) => due);
        expect([times.length, new Set(times).size]).toEqual([35, 35]);
        expect(phone.pending()[0].due).toBeGreaterThan(Date.now());
      }
      expect(adhans().find(({ due }) => due === Date.parse('2027-02-20T20:21+03:00')).content).toEqual({
        title: 'Time for Isha',
        body: '20:21 in 21.42° N, 39.83° E',
        sound: true,
        data: { href: '/prayer-times' },
      });
    });
  });

  describe('in London', () => {
    const moveDevice = withDeviceZone('Europe/London');

    test('a new time replaces the old, and switching off cancels', async () => {
      await launch();
      await press('switch', 'Morning adhkar');
      await press('button', 'Morning adhkar: 06:30');
      await press('radio', '07');
      await press('radio', '45');
      await press('button', 'Done');
      expect(phone.pending().map(({ due }) => local(due))).toEqual(['2027-02-18 07:45']);
      await press('switch', 'Morning adhkar');
      expect(phone.pending()).toEqual([]);
    });

    test('everything at once fits, day after day, and an unchanged plan is not sent again', async () => {
      useReminderSettings.update(EVERYTHING);
      await launch();
      jest.setSystemTime(Date.now() + DAY);
      phone.deliver();
      await change(() => usePrayerSettings.update({ place: CAIRO }));
      expect(phone.pending()).toHaveLength(os === 'ios' ? 64 : 3 + 35 + 168 + 1);
      expect([adhans().length, phone.discarded]).toEqual([35, []]);
      expect(phone.pending().at(-1).content.title).toBe('Open the app to keep your reminders');

      phone.scheduleCalls = 0;
      await reopen();
      expect(phone.scheduleCalls).toBe(0);
    });

    test('a change of offset, language, zone or automatic place reaches the system', async () => {
      useReminderSettings.update({ adhan, messageEveryHours: 6, types: ['verse'] });
      await launch();
      const before = phone.pending('isha')[0].due;
      await change(() => usePrayerSettings.update(calculation({ offsets: { isha: 2 } })));
      expect(phone.pending('isha')[0].due).toBe(before + 2 * MINUTE);

      await change(() => loadLocale('ar'));
      expect(phone.pending().filter(({ content }) => /[a-z]/i.test(content.title + content.body))).toEqual(
        [],
      );

      await change(() => usePrayerSettings.update({ place: { ...MAKKAH, automatic: true } }));
      moveDevice('Africa/Cairo');
      gps.reset({ permission: 'granted', position: CAIRO });
      await reopen();
      expect(new Set(phone.pending('message').map(({ due }) => local(due).slice(11)))).toEqual(
        new Set(['08:00', '14:00', '20:00']),
      );
      expect(adhans().filter(({ content }) => content.body.endsWith('القاهرة'))).toHaveLength(35);
      expect(adhans()).toHaveLength(35);
    });

    test('a refusal shows the way to the settings, and permission given there is noticed', async () => {
      phone.reset(os, { permission: 'undetermined', answer: 'denied' });
      await launch();
      expect(screen.queryByText(DENIED)).toBeNull();
      await press('switch', 'Fajr');
      expect(screen.getByText(DENIED)).toBeOnTheScreen();
      expect(screen.getByText('Nothing is scheduled.')).toBeOnTheScreen();
      await press('button', 'Open settings');
      expect(openSettings).toHaveBeenCalled();

      phone.permission = 'granted';
      await reopen();
      expect(screen.queryByText(DENIED)).toBeNull();
      expect(adhans()).toHaveLength(7);
    });

    test('an adhan without a place asks for one', async () => {
      usePrayerSettings.update({ place: null });
      await launch();
      await press('switch', 'Fajr');
      await press('button', 'Set location');
      expect(router.push).toHaveBeenCalledWith('/location');
    });

    test('one failure costs no other adhan, is shown, and can be retried', async () => {
      useReminderSettings.update({ adhan });
      phone.refuses = () => phone.scheduleCalls === 1;
      await launch();
      expect(adhans()).toHaveLength(34);
      await press('button', 'Retry');
      expect(adhans()).toHaveLength(35);
      expect(screen.queryByRole('alert')).toBeNull();
    });

    test('a database that fails costs no adhan', async () => {
      const failing = jest.spyOn(engine, 'all').mockRejectedValue(new Error('disk I/O error'));
      useReminderSettings.update(EVERYTHING);
      await launch();
      failing.mockRestore();
      expect(adhans()).toHaveLength(35);
      expect(screen.getByText('Some reminders could not be scheduled.')).toBeOnTheScreen();
    });

    test('settings that could not be read cancel nothing', async () => {
      useReminderSettings.update({ adhan });
      await syncReminders({ translated: false });
      useSavedStatus.setState({ trouble: { kind: 'unreadable' } });
      useReminderSettings.update(DEFAULTS);
      await syncReminders({ translated: false });
      useSavedStatus.setState({ trouble: null });
      expect(adhans()).toHaveLength(35);
    });

    test('a tap opens its content once, from a cold start too', async () => {
      useReminderSettings.update({ fridayOn: true, eveningOn: true });
      await syncReminders({ translated: false });
      phone.tap(phone.pending('friday')[0]);
      await launch();
      phone.tap(phone.pending('evening')[0]);
      await screen.unmount();
      await launch();
      expect(router.push.mock.calls).toEqual([['/mushaf?verse=18:1'], ['/adhkar/evening']]);
    });
  });
});

describe('on Android only', () => {
  withDeviceZone('Asia/Riyadh');
  beforeEach(() => {
    phone.reset('android');
    useReminderSettings.update({ adhan });
  });
  const alarms = () => [...new Set(adhans().map(({ alarm }) => alarm))];

  test('inexact alarms are reported, and set again as alarm clocks once allowed', async () => {
    phone.exactAlarms = false;
    await launch();
    expect(alarms()).toEqual(['inexact']);
    await press('button', 'Allow alarms');
    expect(alarms()).toEqual(['alarmClock']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an adhan that is late is not cancelled on its way, but a stale one is', async () => {
    await launch();
    const [{ identifier, due }] = adhans();
    for (const [minutes, kept] of [
      [2, true],
      [31, false],
    ]) {
      jest.setSystemTime(due + minutes * MINUTE);
      await reopen();
      expect(phone.requests.has(identifier)).toBe(kept);
    }
  });

  test('a channel that the user has switched off is reported', async () => {
    await launch();
    expect([...phone.channels.keys()]).toEqual(['adhan', 'reminders', 'messages']);
    phone.muteChannel('messages');
    await reopen();
    expect(screen.queryByRole('alert')).toBeNull();
    phone.muteChannel('adhan');
    await reopen();
    expect(screen.getByText('“Adhan” notifications are off in system settings')).toBeOnTheScreen();
  });

  test('alarms lost to a force-stop are set again at the next launch', async () => {
    await syncReminders({ translated: false });
    phone.forceStop();
    await jest.isolateModulesAsync(async () => {
      jest.requireActual('react-native').Platform.OS = jest.requireActual('expo').Platform.OS = 'android';
      await jest.requireActual('@/platform/saved').loadSaved();
      await jest.requireActual('@/locales').loadLocale('en');
      await jest.requireActual('./reconcile').syncReminders({ translated: false });
    });
    expect(adhans().filter(({ armed }) => armed)).toHaveLength(35);
  });
});
