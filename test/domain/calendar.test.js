import { addMonths, listMonthWeeks, listYearJumps } from '../../frontend/domain/calendar';

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  [0, '2028-01-30', '2028-03-04'],
  [1, '2028-01-31', '2028-03-05'],
  [6, '2028-01-29', '2028-03-03'],
])('with first weekday %i, a leap February is covered from %s to %s', (firstWeekday, ...bounds) => {
  const dates = listMonthWeeks('2028-02', firstWeekday).flat();
  expect([dates[0], dates.at(-1)]).toEqual(bounds);
});

test('a year jump keeps the month, within the bounds of the history', () => {
  expect(listYearJumps('2026-06', '2025-09', '2027-01')).toEqual([
    { year: 2027, month: '2027-01' },
    { year: 2026, month: '2026-06' },
    { year: 2025, month: '2025-09' },
  ]);
});
