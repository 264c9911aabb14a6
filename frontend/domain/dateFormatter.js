import { addDays, parseAsUtc } from './localDay';

// uses24HourClock is null when the system has no preference, which leaves the locale's default.
const HOUR_CYCLES = new Map([
  [true, 'h23'],
  [false, 'h12'],
]);

/** Formats stored local dates and times in the given locale and clock format. */
export function createDateFormatter({ languageTag, uses24HourClock }) {
  function createFormat(options) {
    let formatter;
    return (localDate, localTime) => {
      formatter ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      return formatter.format(parseAsUtc(localDate, localTime));
    };
  }

  const formatLongDate = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatDateWithYear = createFormat({ day: 'numeric', month: 'long', year: 'numeric' });
  const formatClockTime = createFormat({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: HOUR_CYCLES.get(uses24HourClock),
  });

  return {
    formatLongDate,
    formatDateWithYear,
    formatShortDate: createFormat({ day: 'numeric', month: 'short' }),
    formatMonth: createFormat({ month: 'long', year: 'numeric' }),
    formatWeekday: createFormat({ weekday: 'long' }),
    formatShortWeekday: createFormat({ weekday: 'short' }),
    formatTime: (localTime) => formatClockTime('2000-01-01', localTime),
    formatRelativeDate(localDate, todayDate) {
      if (localDate === todayDate) return 'Today';
      if (localDate === addDays(todayDate, -1)) return 'Yesterday';
      const isCurrentYear = localDate.slice(0, 4) === todayDate.slice(0, 4);
      return isCurrentYear ? formatLongDate(localDate) : formatDateWithYear(localDate);
    },
  };
}
