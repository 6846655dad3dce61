import { computePeriodEnd } from './subscription';

test.each([
  ['a new monthly subscription', 'pro_monthly', '2027-01-09', '2027-01-09', '2027-02-09'],
  ['a renewed yearly subscription', 'pro_yearly', '2024-03-01', '2027-01-09', '2027-03-01'],
  ['the instant of a renewal', 'pro_monthly', '2026-12-09', '2027-01-09', '2027-02-09'],
  ['a month without the start day', 'pro_monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['the month after a short one', 'pro_monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['a start on a leap day', 'pro_yearly', '2028-02-29', '2028-06-01', '2029-02-28'],
  ['a device clock before the start', 'pro_monthly', '2027-01-09', '2027-01-01', '2027-02-09'],
])('computes the period end for %s', (_name, productId, startDate, currentDate, expectedDate) => {
  const periodEnd = computePeriodEnd(productId, Date.parse(startDate), Date.parse(currentDate));

  expect(periodEnd).toBe(`${expectedDate}T00:00:00.000Z`);
});
