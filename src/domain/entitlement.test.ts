import { createEntitlement, NOW } from '../../test/support/factories';
import { isProAt } from './entitlement';

test.each([
  ['2027-01-09T11:59:59.999Z', true],
  ['2027-01-12T11:59:59.999Z', true],
  ['2027-01-12T12:00:00.000Z', false],
])('with an expiry on 9 January at noon, Pro at %s is %s', (timestamp, expected) => {
  const entitlement = createEntitlement({ expiresAt: '2027-01-09T12:00:00.000Z' });

  expect(isProAt(entitlement, Date.parse(timestamp))).toBe(expected);
});

test('a user without an entitlement is not Pro', () => {
  expect(isProAt(null, Date.parse(NOW))).toBe(false);
});

test('a known lapse has no grace period', () => {
  expect(isProAt(createEntitlement({ isPro: false, expiresAt: NOW }), Date.parse(NOW))).toBe(false);
});

test('an entitlement without an expiry stays Pro', () => {
  expect(isProAt(createEntitlement({ expiresAt: null }), Date.parse('2040-01-01'))).toBe(true);
});
