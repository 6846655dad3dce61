import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { createCareItem, createDoneRecord, NOW } from '../../../test/support/factories';
import { findUnreviewedWeekStart, getEffortBand, listItemsHeardInWeek } from './weeklyReview';
import { getWeekRange } from './weeks';

const WEEK_START = '2027-01-03';

test.each([
  [2.3, 'light'],
  [2.4, 'moderate'],
  [3.6, 'moderate'],
  [3.7, 'high'],
])('a mean effort of %d is %s', (meanEffort, expectedBand) => {
  expect(getEffortBand(meanEffort)).toBe(expectedBand);
});

describe('listItemsHeardInWeek', () => {
  test('returns the items heard from the first to the last day, in date order', () => {
    const careItems = ['2027-01-10', '2027-01-09', '2027-01-03', '2027-01-02'].map((heardOn) =>
      createCareItem({ heardOn }),
    );

    const items = listItemsHeardInWeek(careItems, WEEK_START, createFakeClock(NOW));

    expect(items.map(({ heardOn }) => heardOn)).toEqual(['2027-01-03', '2027-01-09']);
  });

  test('dates an item without heardOn by its local creation date', () => {
    const careItems = [createCareItem({ createdAt: '2027-01-02T20:00:00.000Z' })];

    const items = listItemsHeardInWeek(careItems, WEEK_START, createFakeClock(NOW, 'Asia/Tokyo'));

    expect(items).toMatchObject([{ heardOn: '2027-01-03' }]);
  });
});

describe('findUnreviewedWeekStart', () => {
  function findWeekStart(date, { isPro = false, lastReviewedWeekStart = null } = {}) {
    return findUnreviewedWeekStart(
      [createDoneRecord({ date })],
      getWeekRange(WEEK_START, isPro),
      lastReviewedWeekStart,
    );
  }

  test('returns an ended week that follows the last reviewed one', () => {
    expect(findWeekStart('2027-01-02', { lastReviewedWeekStart: '2026-12-20' })).toBe('2026-12-27');
  });

  test('ignores the current week', () => {
    expect(findWeekStart(WEEK_START)).toBeNull();
  });

  test('ignores a reviewed week', () => {
    expect(findWeekStart('2027-01-02', { lastReviewedWeekStart: '2026-12-27' })).toBeNull();
  });

  test('ignores a week outside the free range', () => {
    expect(findWeekStart('2026-12-26')).toBeNull();
  });

  test('returns an older week for Pro', () => {
    expect(findWeekStart('2026-12-26', { isPro: true })).toBe('2026-12-20');
  });
});
