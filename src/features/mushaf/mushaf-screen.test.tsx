// The screen as a phone builds it: native components, and gesture callbacks compiled to worklets.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { useRecitation } from '@/features/recitation/state';
import { verseByKey } from '@/lib/quran';
import { loadLocale } from '@/locales';
import { loadSaved } from '@/platform/saved';
import { memoryFiles } from '@/testing/memory-files';
import { describeWithMirror } from '@/testing/mirror';

import { MushafScreen } from './mushaf-screen';
import * as camera from './use-camera';
import * as viewport from './viewport';

const mockImageRenders = [];
const mockGestures = [];

jest.mock('expo-router', () => ({ useIsFocused: () => true, router: {} }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0, left: 0, right: 0 }),
}));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-image', () => ({
  Image: ({ source }) => void mockImageRenders.push(source.uri),
}));
jest.mock('react-native-gesture-handler', () => {
  const actual = jest.requireActual('react-native-gesture-handler');
  const recording = (hook) => (config) => (mockGestures.push(config), actual[hook](config));
  const hooks = ['usePanGesture', 'usePinchGesture', 'useTapGesture'];
  const recorders = Object.fromEntries(hooks.map((hook) => [hook, recording(hook)]));
  return new Proxy(actual, { get: (_, name) => recorders[name] ?? actual[name] });
});

const HIDDEN = { includeHiddenElements: true };

async function openPage(page) {
  await render(<MushafScreen params={{ page }} />);
  await fireEvent(screen.getByTestId('page-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 688 } },
  });
  await screen.findByTestId(`mushaf-page-${page}`, HIDDEN);
}

beforeAll(() => Promise.all([loadSaved(), loadLocale('en')]));

test('every function that a gesture calls on the UI thread is a worklet', async () => {
  await openPage('3');
  const { useCamera: _hook, ...moves } = camera;
  const functions = [...mockGestures, viewport, moves]
    .flatMap(Object.values)
    .filter((value) => typeof value === 'function');
  expect(functions.length).toBeGreaterThan(20);
  expect(functions.filter((value) => !value.__workletHash)).toEqual([]);
});

describeWithMirror('while reciting', () => {
  test('the verse and the word are marked, and the page image does not render again', async () => {
    memoryFiles.stored.set('pages/042.png', { bytes: new Uint8Array(), savedAt: 0 });
    await openPage('42');
    const renders = () => mockImageRenders.filter((uri) => uri.endsWith('042.png')).length;
    await waitFor(() => expect(renders()).toBeGreaterThan(0));
    await screen.findAllByRole('button', { name: /^Al-Baqarah 255/ });
    const before = renders();

    for (const [key, first] of [
      ['2:254', 0],
      ['2:255', 0],
      ['2:255', 9],
    ]) {
      const verse = verseByKey(key);
      const words = { first, end: first + 1 };
      await act(() => useRecitation.setState({ status: 'playing', verse, shaded: verse, words }));
      expect(screen.getAllByTestId(/^verse-shade-/, HIDDEN)).toHaveLength(1);
      expect(screen.getByTestId(`word-marker-${key}:${first}`, HIDDEN)).toBeTruthy();
    }
    expect(renders()).toBe(before);
  });
});
