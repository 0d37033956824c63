import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface Position {
  latitude: number;
  longitude: number;
}

export type LocationFault = 'denied' | 'off' | 'notFound';

const PATIENCE_MS = 15_000;
const RECENT_MS = 10 * 60_000;

async function fix(): Promise<Position> {
  // A kilometre moves a prayer time by about three seconds. `maximumAge` is for browsers, which would
  // otherwise answer with a position of any age.
  const options = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: RECENT_MS };
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ?? (await getCurrentPositionAsync(options));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** Where the device is. It shows the system's question only with `ask`, and never rejects. */
export async function locate({ ask }: { ask: boolean }): Promise<Position | LocationFault> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await hasServicesEnabledAsync())) return 'off';
    const { status } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (status !== 'granted') return 'denied';
    // Indoors, a phone may wait for a position without end.
    const timeout = new Promise<LocationFault>((resolve) => {
      timer = setTimeout(() => resolve('notFound'), PATIENCE_MS);
    });
    return await Promise.race([fix(), timeout]);
  } catch {
    return 'notFound';
  } finally {
    clearTimeout(timer);
  }
}
