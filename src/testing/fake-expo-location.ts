// Stands in for the native module, after LocationModule.kt and LocationModule.swift.
// Import it before anything that imports expo-location.
export const gps = {
  reset(changes = {}) {
    Object.assign(gps, {
      enabled: true,
      permission: 'undetermined',
      /** What the user answers when asked. */
      answer: 'granted',
      questions: 0,
      /** The coordinates of a fresh fix, or a promise of them. */
      position: new Promise(() => {}),
      lastKnown: null,
      ...changes,
    });
  },
};

const response = () => ({ status: gps.permission, granted: gps.permission === 'granted' });

function ensureAllowed() {
  if (!gps.enabled) throw new Error('Location services are disabled');
  if (gps.permission !== 'granted') throw new Error('Not authorized to use location services');
}

const mockModule = {
  hasServicesEnabledAsync: async () => gps.enabled,
  getForegroundPermissionsAsync: async () => response(),
  async requestForegroundPermissionsAsync() {
    if (gps.permission === 'undetermined') {
      gps.questions++;
      gps.permission = gps.answer;
    }
    return response();
  },
  async getLastKnownPositionAsync({ maxAge = Infinity }) {
    ensureAllowed();
    return gps.lastKnown && Date.now() - gps.lastKnown.timestamp <= maxAge ? gps.lastKnown : null;
  },
  async getCurrentPositionAsync() {
    ensureAllowed();
    return { coords: await gps.position, timestamp: Date.now() };
  },
};

jest.mock('../../node_modules/expo-location/build/ExpoLocation', () => mockModule);
