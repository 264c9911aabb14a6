import { getCalendars, getLocales } from 'expo-localization';

export function createLocale() {
  return {
    getPreferences() {
      const [{ languageTag, regionCode }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        regionCode,
        uses24HourClock: uses24hourClock,
        // expo-localization numbers Sunday as 1; getWeekday numbers it as 0.
        firstWeekday: (firstWeekday ?? 1) - 1,
      };
    },
  };
}
