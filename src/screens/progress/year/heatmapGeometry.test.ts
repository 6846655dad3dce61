import { listCalendarMonths } from '../../../domain/progress/calendarMonths';
import { getWeekRange } from '../../../domain/progress/weeks';
import { buildHeatmapPaths, getHeatmapLayout } from './heatmapGeometry';

const MONTHS = listCalendarMonths('2027-01-09', getWeekRange('2027-01-03', true));
const LAYOUT = getHeatmapLayout(330, MONTHS.length);
const KIND_BY_DATE = new Map([['2026-02-01', 'care']]);

function getFirstDayX(direction) {
  const path = buildHeatmapPaths(MONTHS, KIND_BY_DATE, LAYOUT, direction).get('care');
  return Number.parseFloat(path.slice(1));
}

test('draws each day once, in the path of its kind', () => {
  const paths = buildHeatmapPaths(MONTHS, KIND_BY_DATE, LAYOUT, 'ltr');

  const squareCounts = [...paths].map(([key, path]) => [key, path.match(/M/g).length]);
  expect(Object.fromEntries(squareCounts)).toEqual({ care: 1, empty: 364 });
});

test('starts at the left edge in a left-to-right layout', () => {
  expect(getFirstDayX('ltr')).toBeLessThan(2 * LAYOUT.cellPitch);
});

test('starts at the right edge in a right-to-left layout', () => {
  expect(getFirstDayX('rtl')).toBeGreaterThan(LAYOUT.width - 2 * LAYOUT.cellPitch);
});
