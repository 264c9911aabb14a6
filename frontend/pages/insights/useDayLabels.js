import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { DAYS_PER_WEEK } from '../../domain/calendar';

/** Returns the x-axis labels for consecutive days that end today. */
export function useDayLabels(days) {
  const { formatShortDate, formatShortWeekday } = useDateFormatter();
  const dates = days.map((day) => day.localDate);
  if (dates.length <= DAYS_PER_WEEK) return dates.map((date) => formatShortWeekday(date));
  return [formatShortDate(dates[0]), formatShortDate(dates[Math.floor(dates.length / 2)]), 'Today'];
}
