import { HELP_CARDS, OBSERVATIONS_BY_SITUATION } from '../../src/catalog/help';
import { PROMPTS } from '../../src/catalog/prompts';
import {
  addCalendarDays,
  getMonthNumber,
  getMonthStart,
  listDates,
  type CalendarDate,
} from '../../src/domain/calendar';
import { OUTCOMES, SITUATIONS, type Outcome } from '../../src/domain/enums';
import { composeFlow } from '../../src/domain/help/composeFlow';
import { createInitialUserData } from '../../src/domain/initialUserData';
import { applyOutcome, INITIAL_WEIGHT_BY_KIND } from '../../src/domain/learning/kindWeight';
import {
  createRandomSource,
  pickUniform,
  pickWeighted,
  type RandomSource,
} from '../../src/domain/random';
import type { CareItem, CheckIn, HelpMemory, Mission, UserData } from '../../src/domain/schemas';
import { SAMPLE_CARE_ITEMS, SAMPLE_NOTES, SAMPLE_SPECIAL_DAYS } from './sampleText';

export interface DataSize {
  dayCount: number;
  careItemCount: number;
  helpMemoryCount: number;
}

const OPEN_PROBABILITY = 0.9;
const SKIP_PROBABILITY = 0.07;
const NOTE_PROBABILITY = 0.45;
const WEIGHT_BY_OUTCOME: Record<Outcome, number> = { well: 7, mixed: 2, not_done: 1 };

function toTimestamp(date: CalendarDate): string {
  return `${date}T12:00:00.000Z`;
}

/** Returns `count` dates, oldest first, spread evenly over the `dayCount` days before `today`. */
function spreadDates(today: CalendarDate, dayCount: number, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) =>
    addCalendarDays(today, -Math.ceil((dayCount * (count - index)) / (count + 1))),
  );
}

function generateCareItem(heardOn: CalendarDate, index: number): CareItem {
  const sample = SAMPLE_CARE_ITEMS[index % SAMPLE_CARE_ITEMS.length]!;
  const createdAt = toTimestamp(heardOn);
  return { ...sample, id: `care-item-${index}`, heardOn, createdAt, updatedAt: createdAt };
}

function generateHelpMemory(
  date: CalendarDate,
  index: number,
  getRandom: RandomSource,
): HelpMemory {
  const situation = SITUATIONS[index % SITUATIONS.length]!;
  const cards = composeFlow({
    cards: HELP_CARDS,
    situation,
    blockedTopics: [],
    memories: [],
    getRandom,
  });
  return {
    id: `help-memory-${index}`,
    situation,
    stepIds: cards.map(({ id }) => id),
    noticed: OBSERVATIONS_BY_SITUATION[situation].slice(0, 2),
    savedAt: toTimestamp(date),
  };
}

function generateMissions(dates: CalendarDate[], getRandom: RandomSource): Mission[] {
  const missions: Mission[] = [];
  for (const date of dates.filter(() => getRandom() < OPEN_PROBABILITY)) {
    const previousKind = missions.at(-1)?.kind;
    const prompts = PROMPTS.filter(
      (prompt) => prompt.kind !== previousKind && !prompt.needsCareCategory,
    );
    const { id: promptId, kind } = pickUniform(prompts, getRandom);
    missions.push({
      id: `mission-${date}`,
      date,
      kind,
      promptId,
      alternatesUsed: 0,
      status: getRandom() < SKIP_PROBABILITY ? 'skipped' : 'done',
      careItemId: null,
      offeredPromptIds: [promptId],
      selectionReason: null,
    });
  }
  return missions;
}

/** Returns plausible records for the days before `today`. The same `seed` gives the same data. */
export function generateUserData(today: CalendarDate, size: DataSize, seed: number): UserData {
  const { dayCount, careItemCount, helpMemoryCount } = size;
  const getRandom = createRandomSource(seed);
  const startDate = addCalendarDays(today, -dayCount);
  const { settings, kindWeights } = createInitialUserData(seed, toTimestamp(startDate));
  const missions = generateMissions(listDates(startDate, dayCount), getRandom);

  const weightByKind = { ...INITIAL_WEIGHT_BY_KIND };
  const checkIns: CheckIn[] = [];
  for (const { id, date, kind } of missions.filter(({ status }) => status === 'done')) {
    const outcome = pickWeighted(OUTCOMES, (each) => WEIGHT_BY_OUTCOME[each], getRandom);
    const { weight, appliedWeightDelta } = applyOutcome(weightByKind[kind], outcome, null);
    weightByKind[kind] = weight;
    checkIns.push({
      id: `check-in-${date}`,
      missionId: id,
      outcome,
      effort: pickUniform([1, 2, 2, 3, 3, 4, 5], getRandom),
      note: getRandom() < NOTE_PROBABILITY ? pickUniform(SAMPLE_NOTES, getRandom) : '',
      appliedWeightDelta,
      createdAt: toTimestamp(date),
    });
  }

  return {
    settings: { ...settings, disclaimerAccepted: true },
    kindWeights: kindWeights.map((each) => ({ ...each, weight: weightByKind[each.kind] })),
    careItems: spreadDates(today, dayCount, careItemCount).map(generateCareItem),
    specialDays: SAMPLE_SPECIAL_DAYS.slice(0, dayCount).map((sample, index) => ({
      ...sample,
      id: `special-day-${index}`,
      month: getMonthNumber(getMonthStart(today, 3 * index)),
    })),
    helpMemories: spreadDates(today, dayCount, helpMemoryCount).map((date, index) =>
      generateHelpMemory(date, index, getRandom),
    ),
    missions,
    checkIns,
  };
}
