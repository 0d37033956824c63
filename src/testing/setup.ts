import { rmSync } from 'node:fs';

import fc from 'fast-check';

fc.configureGlobal({ seed: 1448 });

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./fake-async-storage'));
jest.mock('expo-file-system', () => jest.requireActual('./fake-expo-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./fake-expo-sqlite'));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (path) => ({ downloadAsync: async () => ({ localUri: `file://${path}` }) }) },
}));
jest.mock('@/platform/files/device', () => jest.requireActual('./memory-files'));
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings', () => ({
  installUIRuntimeBindings() {},
}));

afterAll(() => {
  if (globalThis.fakeDevice) rmSync(globalThis.fakeDevice.root, { recursive: true, force: true });
});
