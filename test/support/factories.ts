import { HELP_CARDS } from '../../src/catalog/help';
import { PROMPTS } from '../../src/catalog/prompts';
import { composeFlow } from '../../src/domain/help/composeFlow';

/** A Saturday. */
export const TODAY = '2027-01-09';
export const NOW = '2027-01-09T09:00:00.000Z';

export function createMission({ date = TODAY, kind = 'listen', ...overrides } = {}) {
  const promptId =
    overrides.promptId ??
    PROMPTS.find(
      (prompt) =>
        prompt.kind === kind &&
        prompt.topics.length === 0 &&
        !prompt.needsCareCategory &&
        !prompt.requiresProximity,
    ).id;
  return {
    id: `mission-${date}`,
    date,
    kind,
    promptId,
    alternatesUsed: 0,
    status: 'pending',
    careItemId: null,
    offeredPromptIds: [promptId],
    selectionReason: null,
    ...overrides,
  };
}

/** Returns a done mission and its check-in. `overrides` apply to the check-in. */
export function createDoneRecord({ date = TODAY, kind = 'listen', ...overrides } = {}) {
  const mission = createMission({ date, kind, status: 'done' });
  const checkIn = {
    id: `check-in-${date}`,
    missionId: mission.id,
    outcome: 'well',
    effort: 2,
    note: '',
    appliedWeightDelta: 0,
    createdAt: `${date}T08:00:00.000Z`,
    ...overrides,
  };
  return { mission, checkIn };
}

/** Converts day records into the `missions` and `checkIns` options of `renderApp`. */
export function splitRecords(records) {
  return {
    missions: records.map(({ mission }) => mission),
    checkIns: records.flatMap(({ checkIn }) => checkIn ?? []),
  };
}

let entityCount = 0;

export function createCareItem(overrides = {}) {
  entityCount += 1;
  return {
    id: `care-item-${entityCount}`,
    category: 'like',
    partnerWords: `Something they said ${entityCount}`,
    topics: [],
    heardOn: null,
    note: '',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function createCareItems(count) {
  return Array.from({ length: count }, () => createCareItem());
}

export function createSpecialDay(overrides = {}) {
  entityCount += 1;
  return {
    id: `special-day-${entityCount}`,
    label: 'The day we met',
    month: 2,
    window: 'mid',
    headsUp: true,
    ...overrides,
  };
}

export function createHelpMemory(overrides = {}) {
  entityCount += 1;
  const situation = overrides.situation ?? 'argued';
  const cards = composeFlow({
    cards: HELP_CARDS,
    situation,
    blockedTopics: [],
    memories: [],
    getRandom: () => 0,
  });
  return {
    id: `help-memory-${entityCount}`,
    situation,
    stepIds: cards.map(({ id }) => id),
    noticed: [],
    savedAt: NOW,
    ...overrides,
  };
}

export function createEntitlement(overrides = {}) {
  return {
    isPro: true,
    productId: 'pro_yearly',
    expiresAt: '2027-12-01T12:00:00.000Z',
    willRenew: true,
    lastVerifiedAt: NOW,
    ...overrides,
  };
}

export function createSubscription(overrides = {}) {
  return {
    productId: 'pro_monthly',
    expiresAt: '2027-02-01T00:00:00.000Z',
    willRenew: true,
    ...overrides,
  };
}
