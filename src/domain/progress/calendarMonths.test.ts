import fc from 'fast-check';
import { addCalendarDays, getWeekStart } from '../calendar';
import { listCalendarMonths, listMonthWeekStarts } from './calendarMonths';
import { getWeekRange } from './weeks';

function createYear(today, weekStartsOn = 1) {
  const range = getWeekRange(getWeekStart(today, weekStartsOn), true);
  return { range, months: listCalendarMonths(today, range) };
}

test('lists the twelve months that end with the current one', () => {
  const { months } = createYear('2027-01-09');

  expect([months[0].monthStart, months[11].monthStart]).toEqual(['2026-02-01', '2027-01-01']);
});

test('includes a leap day', () => {
  expect(createYear('2028-02-10').months.at(-1).cells.at(-1).date).toBe('2028-02-29');
});

test.each([
  [0, { rowIndex: 2, columnIndex: 0 }],
  [1, { rowIndex: 1, columnIndex: 6 }],
  [6, { rowIndex: 2, columnIndex: 1 }],
])('positions Sunday 10 January for weekStartsOn %d', (weekStartsOn, expectedPosition) => {
  const { cells } = createYear('2027-01-09', weekStartsOn).months.at(-1);

  expect(cells[9]).toEqual({ date: '2027-01-10', ...expectedPosition });
});

test('lists no future week of the current month', () => {
  const { months, range } = createYear('2027-01-09');

  expect(listMonthWeekStarts(months.at(-1), range)).toEqual(['2026-12-28', '2027-01-04']);
});

test('gives the oldest month at least one week, all within the range', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(6), (dayOffset, weekStartsOn) => {
      const { months, range } = createYear(addCalendarDays('2027-01-01', dayOffset), weekStartsOn);
      const [weekStart] = listMonthWeekStarts(months[0], range);

      expect(weekStart >= range.earliestWeekStart).toBe(true);
    }),
    { seed: 1 },
  );
});
