import fc from 'fast-check';
import * as v from 'valibot';
import { HELP_CARDS } from '../../src/catalog/help';
import { PROMPTS } from '../../src/catalog/prompts';
import {
  CARE_CATEGORIES,
  DAY_WINDOWS,
  KINDS,
  MISSION_STATUSES,
  OUTCOMES,
  SELECTION_REASONS,
  SITUATIONS,
  TOPICS,
} from '../../src/domain/enums';
import { OBSERVATIONS } from '../../src/domain/help/observations';
import { MAX_RANDOM_SEED, UserDataSchema } from '../../src/domain/schemas';

const SPECIAL_CHARACTERS = ['\0', '\ud83d', '\udc69', '\r\n', '\u2028', '"', "'", '\\', '👩‍❤️‍👨'];

const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = timestamp.map((text) => text.slice(0, 10));
const topics = fc.shuffledSubarray([...TOPICS]);
const prompt = fc.constantFrom(...PROMPTS);
const character = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

/** Trimmed, as every form trims its text. */
function createTextArbitrary(maxLength) {
  return fc.array(character, { maxLength, size: 'max' }).map((parts) => parts.join('').trim());
}

const settings = fc.record({
  reminderOn: fc.boolean(),
  reminderTime: timestamp.map((text) => text.slice(11, 16)),
  disclaimerAccepted: fc.constant(true),
  lastBackupAt: fc.option(timestamp),
  randomSeed: fc.nat(MAX_RANDOM_SEED),
  blockedTopics: topics,
  isApart: fc.boolean(),
  lastReviewedWeekStart: fc.option(calendarDate),
});

const kindWeights = fc.tuple(
  ...KINDS.map((kind) =>
    fc.record({
      kind: fc.constant(kind),
      weight: fc.integer({ min: 20, max: 300 }).map((hundredths) => hundredths / 100),
      updatedAt: timestamp,
    }),
  ),
);

const careItem = fc.record({
  category: fc.constantFrom(...CARE_CATEGORIES),
  partnerWords: createTextArbitrary(280).filter(Boolean),
  topics,
  heardOn: fc.option(calendarDate),
  note: createTextArbitrary(280),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const specialDay = fc.record({
  label: createTextArbitrary(60).filter(Boolean),
  month: fc.integer({ min: 1, max: 12 }),
  window: fc.constantFrom(...DAY_WINDOWS),
  headsUp: fc.boolean(),
});

const helpMemory = fc.constantFrom(...SITUATIONS).chain((situation) =>
  fc.record({
    situation: fc.constant(situation),
    stepIds: fc.subarray(
      HELP_CARDS.filter((card) => card.situation === situation).map(({ id }) => id),
      { minLength: 3, maxLength: 5 },
    ),
    noticed: fc.shuffledSubarray([...OBSERVATIONS]),
    savedAt: timestamp,
  }),
);

const day = fc.record({
  prompt,
  careItemIndex: fc.nat(8),
  mission: fc.record({
    date: calendarDate,
    alternatesUsed: fc.nat(500),
    status: fc.constantFrom(...MISSION_STATUSES),
    offeredPromptIds: fc.uniqueArray(prompt.map(({ id }) => id)),
    selectionReason: fc.option(fc.constantFrom(...SELECTION_REASONS)),
  }),
  checkIn: fc.record({
    outcome: fc.constantFrom(...OUTCOMES),
    effort: fc.integer({ min: 1, max: 5 }),
    note: createTextArbitrary(500),
    appliedWeightDelta: fc.constantFrom(-0.05, 0, 0.05, 0.1),
    createdAt: timestamp,
  }),
});

function assignIds(entities) {
  return entities.map((entity, index) => ({ ...entity, id: `id-${index}` }));
}

function linkRecords({ days, ...data }) {
  return {
    ...data,
    missions: days.map((each) => ({
      ...each.mission,
      id: each.id,
      kind: each.prompt.kind,
      promptId: each.prompt.id,
      careItemId: data.careItems[each.careItemIndex]?.id ?? null,
    })),
    checkIns: days
      .filter(({ mission }) => mission.status === 'done')
      .map(({ id, checkIn }) => ({ ...checkIn, id, missionId: id })),
  };
}

/** Any data that the app can hold. Its text has passed the schemas that commands apply. */
export const userDataArbitrary = fc
  .record({
    settings,
    kindWeights,
    careItems: fc.array(careItem).map(assignIds),
    specialDays: fc.array(specialDay).map(assignIds),
    helpMemories: fc.array(helpMemory).map(assignIds),
    days: fc.uniqueArray(day, { selector: ({ mission }) => mission.date }).map(assignIds),
  })
  .map((parts) => v.parse(UserDataSchema, linkRecords(parts)));
