// Stands in for the native modules only, so that the library's own JavaScript still checks every trigger.
// Import it before anything that imports expo-notifications.
import { EventEmitter } from 'node:events';

import { Platform as ExpoPlatform } from 'expo';
import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const ANDROID_LIMIT = 500;
const IMPORTANCE_NONE = 2;
const events = new EventEmitter();

export const phone = {
  reset(os, changes = {}) {
    Platform.OS = ExpoPlatform.OS = os;
    Object.assign(phone, {
      permission: 'granted',
      /** What the user answers when asked. */
      answer: 'granted',
      questions: 0,
      exactAlarms: true,
      requests: new Map(),
      channels: new Map(),
      /** Notifications that iOS discarded for want of room. */
      discarded: [],
      scheduleCalls: 0,
      refuses: () => false,
      lastResponse: null,
      ...changes,
    });
  },
  pending: (prefix = '') =>
    [...phone.requests.values()]
      .filter(({ identifier }) => identifier.startsWith(prefix))
      .sort((a, b) => a.due - b.due),
  /** Delivers what has fallen due. */
  deliver() {
    const due = phone.pending().filter((request) => request.armed && request.due <= Date.now());
    for (const request of due) {
      if (request.trigger.type === 'date') phone.requests.delete(request.identifier);
      else request.due = nextDue(request.trigger);
    }
    return due;
  },
  /** Android cancels the app's alarms; the library's SharedPreferencesNotificationsStore keeps its list. */
  forceStop: () => phone.requests.forEach((request) => (request.armed = false)),
  muteChannel: (id) => (phone.channels.get(id).importance = IMPORTANCE_NONE),
  tap(request) {
    phone.lastResponse = { notification: { request } };
    events.emit('onDidReceiveNotificationResponse', phone.lastResponse);
  },
};

// NotificationTriggers.kt and TriggerRecords.swift: the device's calendar, in which Sunday is 1.
function nextDue({ type, timestamp, weekday, hour, minute }) {
  if (type === 'date') return timestamp;
  for (let days = 0; ; days++) {
    const date = new Date();
    date.setDate(date.getDate() + days);
    date.setHours(hour, minute, 0, 0);
    if (date > new Date() && (type === 'daily' || date.getDay() + 1 === weekday)) return date.getTime();
  }
}

// SchedulerModule.swift. The system keeps the 64 soonest and says nothing.
function scheduleOnIos(request) {
  if (request.due <= Date.now()) throw new Error('time interval must be greater than 0');
  phone.requests.set(request.identifier, request);
  for (const { identifier } of phone.pending().slice(IOS_LIMIT)) {
    phone.requests.delete(identifier);
    phone.discarded.push(identifier);
  }
}

// ExpoSchedulingDelegate.kt
function scheduleOnAndroid(request) {
  if (request.due < Date.now()) return void phone.requests.delete(request.identifier);
  if (!phone.requests.has(request.identifier) && phone.requests.size >= ANDROID_LIMIT) {
    throw new Error('Maximum limit of concurrent alarms 500 reached');
  }
  const alarm = !phone.exactAlarms
    ? 'inexact'
    : request.trigger.delivery === 'alarmClock'
      ? 'alarmClock'
      : 'exact';
  phone.requests.set(request.identifier, { ...request, alarm });
}

const mockScheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    phone.scheduleCalls++;
    if (phone.refuses(identifier)) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    const request = { identifier, content, trigger, due: nextDue(trigger), armed: true };
    (Platform.OS === 'ios' ? scheduleOnIos : scheduleOnAndroid)(request);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () =>
    phone.pending().map(({ identifier, content }) => ({ identifier, content })),
  cancelScheduledNotificationAsync: async (identifier) => void phone.requests.delete(identifier),
};

// NotificationPermissionsModule.kt: Android 13 answers "denied" before the first question too.
function permissionResponse() {
  const unasked = phone.permission === 'undetermined';
  const status = unasked && Platform.OS === 'android' ? 'denied' : phone.permission;
  return { status, granted: status === 'granted', canAskAgain: phone.permission !== 'denied' };
}

const mockPermissions = {
  getPermissionsAsync: async () => permissionResponse(),
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined') {
      phone.questions++;
      phone.permission = phone.answer;
    }
    return permissionResponse();
  },
  getExactAlarmPermissionsAsync: async () => ({ granted: phone.exactAlarms }),
  requestExactAlarmPermissionsAsync: async () => ({
    granted: (phone.exactAlarms = phone.answer === 'granted'),
  }),
};

const mockChannels = {
  // AndroidXNotificationsChannelManager.java returns the system's channel, whose importance is the user's.
  async setNotificationChannelAsync(id, channel) {
    phone.channels.set(id, { ...channel, importance: (phone.channels.get(id) ?? channel).importance });
    return phone.channels.get(id);
  },
};

const mockEmitter = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  emit: (name) => events.emit(name),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
};

jest.mock('expo-notifications/build/NotificationScheduler', () => mockScheduler);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockPermissions);
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockChannels);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockEmitter);
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
