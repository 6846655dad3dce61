import { createSpecialDay } from '../../test/support/factories';
import { findNearestTiming, sortSpecialDays } from './specialDays';

describe('findNearestTiming', () => {
  test.each([
    ['2027-01-01', 1, 'early', 'aroundNow'],
    ['2027-01-10', 1, 'early', 'aroundNow'],
    ['2027-01-11', 1, 'early', null],
    ['2027-01-10', 1, 'mid', 'laterThisMonth'],
    ['2027-01-11', 1, 'mid', 'aroundNow'],
    ['2027-01-21', 1, 'mid', null],
    ['2027-01-20', 1, 'late', 'laterThisMonth'],
    ['2027-01-31', 1, 'late', 'aroundNow'],
    ['2028-02-29', 2, 'late', 'aroundNow'],
    ['2027-01-31', 1, 'unknown', 'thisMonth'],
    ['2027-01-20', 2, 'early', null],
    ['2027-01-21', 2, 'early', 'earlyNextMonth'],
    ['2027-01-21', 2, 'unknown', 'nextMonth'],
    ['2027-01-31', 2, 'mid', null],
    ['2027-01-31', 3, 'early', null],
    ['2027-12-31', 1, 'early', 'earlyNextMonth'],
    ['2027-01-01', 12, 'late', null],
  ])('on %s, month %i with window %s gives %s', (today, month, window, expected) => {
    expect(findNearestTiming([createSpecialDay({ month, window })], today)).toBe(expected);
  });

  test('ignores a day whose heads-up is off', () => {
    const specialDay = createSpecialDay({ month: 1, headsUp: false });

    expect(findNearestTiming([specialDay], '2027-01-15')).toBeNull();
  });

  test('reports the nearest of several days', () => {
    const specialDays = ['late', 'mid'].map((window) => createSpecialDay({ month: 1, window }));

    expect(findNearestTiming(specialDays, '2027-01-15')).toBe('aroundNow');
  });
});

describe('sortSpecialDays', () => {
  test('orders by next occurrence across the year’s end, with a passed window last', () => {
    const expected = [
      { month: 11, window: 'mid' },
      { month: 11, window: 'late' },
      { month: 11, window: 'unknown' },
      { month: 12, window: 'early' },
      { month: 1, window: 'early' },
      { month: 10, window: 'late' },
      { month: 11, window: 'early' },
    ].map((overrides) => createSpecialDay(overrides));

    expect(sortSpecialDays([...expected].reverse(), '2027-11-15')).toEqual(expected);
  });
});
