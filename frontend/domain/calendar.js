/** Week and month arithmetic. A month is "YYYY-MM"; firstWeekday is numbered as in getWeekday. */
import { addDays, getDayNumber, getWeekday, listDatesEndingOn } from './localDay';

export const DAYS_PER_WEEK = 7;

function getStartOfWeek(localDate, firstWeekday) {
  const dayIndex = (getWeekday(localDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(localDate, -dayIndex);
}

export function listWeekDates(localDate, firstWeekday) {
  const endDate = addDays(getStartOfWeek(localDate, firstWeekday), DAYS_PER_WEEK - 1);
  return listDatesEndingOn(endDate, DAYS_PER_WEEK);
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonth(new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString());
}

/** Both dates are inclusive. */
export function getMonthBounds(month) {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Lists the whole weeks that cover the month, each as seven dates. */
export function listMonthWeeks(month, firstWeekday) {
  const { startDate, endDate } = getMonthBounds(month);
  return listWeekStarts(startDate, endDate, firstWeekday).map((weekStartDate) =>
    listWeekDates(weekStartDate, firstWeekday),
  );
}

/** Lists the first date of every week that overlaps startDate to endDate. */
export function listWeekStarts(startDate, endDate, firstWeekday) {
  const firstDate = getStartOfWeek(startDate, firstWeekday);
  const dayCount = getDayNumber(endDate) - getDayNumber(firstDate) + 1;
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    addDays(firstDate, weekIndex * DAYS_PER_WEEK),
  );
}

/**
 * Lists each year from firstMonth to lastMonth, newest first, with the month that a jump from
 * month leads to: the same month of that year, or the nearest one within the bounds.
 */
export function listYearJumps(month, firstMonth, lastMonth) {
  const [firstYear, lastYear] = [firstMonth, lastMonth].map((bound) => Number(bound.slice(0, 4)));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
    const year = lastYear - index;
    const [, boundedMonth] = [firstMonth, `${year}${month.slice(4)}`, lastMonth].sort();
    return { year, month: boundedMonth };
  });
}
