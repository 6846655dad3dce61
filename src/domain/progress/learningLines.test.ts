import fc from 'fast-check';
import { createDoneRecord } from '../../../test/support/factories';
import { KINDS, OUTCOMES } from '../enums';
import { findBestOutcomeKind, findLowestEffortKind, MAX_SAMPLE_SIZE } from './learningLines';

function createOutcomes(kind, wellCount, checkInCount, otherOutcome = 'mixed') {
  return Array.from({ length: checkInCount }, (_, index) =>
    createDoneRecord({ kind, outcome: index < wellCount ? 'well' : otherOutcome }),
  );
}

function createEfforts(kind, efforts, outcome = 'well') {
  return efforts.map((effort) => createDoneRecord({ kind, effort, outcome }));
}

describe('findBestOutcomeKind', () => {
  test('returns the leading kind with its counts', () => {
    const history = [...createOutcomes('listen', 6, 7), ...createOutcomes('care', 2, 5)];

    expect(findBestOutcomeKind(history)).toEqual({ kind: 'listen', wellCount: 6, checkInCount: 7 });
  });

  test.each([
    ['equal counts', [4, 5], [4, 5]],
    ['equal rates', [6, 8], [3, 4]],
    ['two check-ins of the leading kind', [2, 2], [1, 5]],
    ['two good outcomes of the leading kind', [2, 3], [1, 5]],
    ['no second kind to compare', [5, 5], [0, 1]],
    ['a leading kind that goes well only half the time', [4, 8], [1, 8]],
    ['a short perfect run beside a long good one', [3, 3], [9, 10]],
  ])('returns null for %s', (_, listenCounts, careCounts) => {
    const history = [
      ...createOutcomes('listen', ...listenCounts),
      ...createOutcomes('care', ...careCounts),
    ];

    expect(findBestOutcomeKind(history)).toBeNull();
  });

  test('counts not_done as a check-in that did not go well', () => {
    const history = [
      ...createOutcomes('listen', 3, 4, 'not_done'),
      ...createOutcomes('care', 0, 3),
    ];

    expect(findBestOutcomeKind(history)).toMatchObject({ wellCount: 3, checkInCount: 4 });
  });

  test('ignores check-ins older than the latest MAX_SAMPLE_SIZE of a kind', () => {
    const history = [
      ...createOutcomes('listen', 100, 100 + MAX_SAMPLE_SIZE),
      ...createOutcomes('care', 3, 5),
    ];

    expect(findBestOutcomeKind(history)).toMatchObject({ kind: 'care' });
  });

  test('does not depend on the order of KINDS', () => {
    const reverseKind = (kind) => KINDS.at(-1 - KINDS.indexOf(kind));
    const checkInArbitrary = fc.record({
      kind: fc.constantFrom(...KINDS),
      outcome: fc.constantFrom('well', ...OUTCOMES),
    });

    fc.assert(
      fc.property(fc.array(checkInArbitrary, { minLength: 20, maxLength: 40 }), (checkIns) => {
        const reversed = checkIns.map(({ kind, outcome }) => ({
          kind: reverseKind(kind),
          outcome,
        }));
        const leader = findBestOutcomeKind(checkIns.map(createDoneRecord));

        expect(findBestOutcomeKind(reversed.map(createDoneRecord))).toEqual(
          leader && { ...leader, kind: reverseKind(leader.kind) },
        );
      }),
      { seed: 1 },
    );
  });
});

describe('findLowestEffortKind', () => {
  test('returns the kind with the lowest mean effort', () => {
    const history = [...createEfforts('care', [1, 2, 2]), ...createEfforts('repair', [3, 4, 4])];

    expect(findLowestEffortKind(history)).toEqual({ kind: 'care', meanEffort: 1.7, actCount: 3 });
  });

  test.each([
    ['a tie', [1, 2, 3], [2, 2, 2]],
    ['a near tie', [2, 2, 2, 2, 1], [2, 2, 2]],
    ['two acts of the leading kind', [1, 1], [4, 4, 4]],
  ])('returns null for %s', (_, careEfforts, repairEfforts) => {
    const history = [
      ...createEfforts('care', careEfforts),
      ...createEfforts('repair', repairEfforts),
    ];

    expect(findLowestEffortKind(history)).toBeNull();
  });

  test('ignores the effort of acts that did not happen', () => {
    const history = [
      ...createEfforts('care', [1, 1, 1], 'not_done'),
      ...createEfforts('repair', [4, 4, 4]),
    ];

    expect(findLowestEffortKind(history)).toBeNull();
  });
});
