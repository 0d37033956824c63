import { DAY, zoneOffset } from '@/lib/zoned-time';
import { deviceTimeZone } from '@/platform/device-clock';
import { locate, type LocationFault, type Position } from '@/platform/location';

import { citiesAround, cityPlace } from './cities';
import { usePrayerSettings, type Place } from './store';

/** A city lends its name to a position within this distance. */
const NAMING_KM = 40;
/** How much farther than the nearest city one may lie and still vouch for the device's zone. */
const BORDER_KM = { device: 300, typed: 25 };

function keepsSameTime(zone: string, other: string): boolean {
  const seasons = [0, 90, 180, 270].map((days) => Date.now() + days * DAY);
  return seasons.every((instant) => zoneOffset(zone, instant) === zoneOffset(other, instant));
}

/**
 * Gives a position its zone, country and name from the nearest listed city. That city may lie over a
 * border, so one nearly as close that keeps the device's time is preferred.
 */
export async function placeAt(position: Position, source: keyof typeof BORDER_KM): Promise<Place> {
  const cities = await citiesAround(position);
  const [nearest] = cities;
  if (!nearest) throw new Error('The table of cities is empty');
  const deviceZone = deviceTimeZone();
  const reach = 2 * nearest.km + BORDER_KM[source];
  const city = cities.find(({ km, zone }) => km <= reach && keepsSameTime(zone, deviceZone)) ?? nearest;
  const place = cityPlace(city);
  return {
    ...place,
    ...position,
    name: city.km <= NAMING_KM ? place.name : null,
    automatic: source === 'device',
  };
}

/** Sets the place from the device, unless the user chooses another meanwhile. Returns what went wrong. */
async function followDevice(ask: boolean): Promise<LocationFault | null> {
  const before = usePrayerSettings.getState().place;
  const position = await locate({ ask });
  if (typeof position === 'string') return position;
  // Three decimals are about 100 metres, so a device that lies still changes nothing.
  const rounded = {
    latitude: Number(position.latitude.toFixed(3)),
    longitude: Number(position.longitude.toFixed(3)),
  };
  const place = await placeAt(rounded, 'device').catch(() => null);
  if (!place) return 'notFound';
  const current = usePrayerSettings.getState().place;
  const overruled = current !== before && !current?.automatic;
  if (!overruled && JSON.stringify(place) !== JSON.stringify(current)) usePrayerSettings.update({ place });
  return null;
}

/** For a tap: it may show the system's question. */
export function locateMe(): Promise<LocationFault | null> {
  return followDevice(true);
}

/** Never asks. If the device cannot be found, the last place stays. */
export async function refreshAutomaticPlace(): Promise<void> {
  if (usePrayerSettings.getState().place?.automatic) await followDevice(false);
}
