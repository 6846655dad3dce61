import fc from 'fast-check';
import { OUTCOMES } from '../enums';
import { applyOutcome } from './kindWeight';

const outcomesArbitrary = fc.array(fc.constantFrom(...OUTCOMES), { maxLength: 300, size: 'max' });

function applyOutcomes(outcomes) {
  return outcomes.reduce((weight, outcome) => applyOutcome(weight, outcome, null).weight, 1);
}

test.each([
  ['well', 1.1],
  ['mixed', 1],
  ['not_done', 0.95],
])('"%s" changes a weight of 1 to %d', (outcome, expectedWeight) => {
  expect(applyOutcomes([outcome])).toBe(expectedWeight);
});

test('stops at the minimum weight', () => {
  expect(applyOutcomes(Array(30).fill('not_done'))).toBe(0.2);
});

test('keeps the weight within its bounds for any outcomes', () => {
  const property = fc.property(outcomesArbitrary, (outcomes) => {
    expect(applyOutcomes(outcomes)).toBeGreaterThanOrEqual(0.2);
    expect(applyOutcomes(outcomes)).toBeLessThanOrEqual(3);
  });
  fc.assert(property, { seed: 1 });
});

test('accumulates no floating-point error', () => {
  const property = fc.property(outcomesArbitrary, (outcomes) => {
    expect(String(applyOutcomes(outcomes))).toMatch(/^\d(\.\d\d?)?$/);
  });
  fc.assert(property, { seed: 1 });
});

test('an edit reverses only the change that the clamp let through', () => {
  const { weight, appliedWeightDelta } = applyOutcome(2.95, 'well', null);

  expect(applyOutcome(weight, 'mixed', { outcome: 'well', appliedWeightDelta }).weight).toBe(2.95);
});

test('an edit that keeps the outcome keeps the weight', () => {
  expect(applyOutcome(2.5, 'well', { outcome: 'well', appliedWeightDelta: 0 }).weight).toBe(2.5);
});
