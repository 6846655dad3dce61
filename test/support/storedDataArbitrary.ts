import fc from 'fast-check';
import { PROMPTS } from '../../src/catalog/prompts';
import { addCalendarDays } from '../../src/domain/calendar';
import { CARE_CATEGORIES, OUTCOMES, TOPICS } from '../../src/domain/enums';
import {
  createCareItem,
  createDoneRecord,
  createEntitlement,
  createSpecialDay,
  splitRecords,
  TODAY,
} from './factories';

/** Occurs in every piece of the user's text that `storedDataArbitrary` generates. */
export const PRIVATE_TEXT_MARKER = 'PRIVATE';

const privateTextArbitrary = fc.string().map((text) => PRIVATE_TEXT_MARKER + text);
const topicsArbitrary = fc.subarray([...TOPICS], { maxLength: 5 });

const careItemArbitrary = fc
  .record({
    category: fc.constantFrom(...CARE_CATEGORIES),
    topics: topicsArbitrary,
    partnerWords: privateTextArbitrary,
    note: privateTextArbitrary,
  })
  .map(createCareItem);

const specialDayArbitrary = fc
  .record({ label: privateTextArbitrary, month: fc.integer({ min: 1, max: 12 }) })
  .map(createSpecialDay);

const dayRecordArbitrary = fc
  .record({
    daysAgo: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 200 })),
    prompt: fc.constantFrom(...PROMPTS),
    outcome: fc.constantFrom(...OUTCOMES),
    effort: fc.integer({ min: 1, max: 5 }),
    note: privateTextArbitrary,
  })
  .map(({ daysAgo, prompt, ...checkIn }) => {
    const record = createDoneRecord({
      date: addCalendarDays(TODAY, -daysAgo),
      kind: prompt.kind,
      ...checkIn,
    });
    return {
      ...record,
      mission: { ...record.mission, promptId: prompt.id, offeredPromptIds: [prompt.id] },
    };
  });

const entitlementArbitrary = fc.constantFrom(
  null,
  createEntitlement(),
  // Its grace period ends within the coming week.
  createEntitlement({ expiresAt: '2027-01-09T12:00:00.000Z' }),
);

/** Random options for `createTestStore`: a Care Plan, a history before today, settings and a plan. */
export const storedDataArbitrary = fc
  .record({
    careItems: fc.array(careItemArbitrary, { maxLength: 8 }),
    specialDays: fc.array(specialDayArbitrary, { maxLength: 4 }),
    records: fc.uniqueArray(dayRecordArbitrary, {
      selector: ({ mission }) => mission.date,
      maxLength: 100,
      size: 'max',
    }),
    settings: fc.record({
      randomSeed: fc.nat(),
      blockedTopics: topicsArbitrary,
      isApart: fc.boolean(),
      reminderOn: fc.boolean(),
    }),
    entitlement: entitlementArbitrary,
  })
  .map(({ records, ...options }) => ({ ...options, ...splitRecords(records) }));
