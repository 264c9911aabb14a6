import { getCalendars } from 'expo-localization';
import { createMoment } from '../domain/localDay';

export function createClock() {
  return {
    /** Reads the time zone from the system on every call, because Hermes can cache its own. */
    getMoment: () => createMoment(Date.now(), getCalendars()[0].timeZone),
  };
}
