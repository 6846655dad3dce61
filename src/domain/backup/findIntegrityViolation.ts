import type { Kind, Situation } from '../enums';
import type { UserData } from '../schemas';

/** Each lookup returns undefined for an id that is not in the catalog. */
export interface CatalogLookups {
  findPromptKind(promptId: string): Kind | undefined;
  findHelpCardSituation(cardId: string): Situation | undefined;
}

export interface FieldLocation {
  collection: keyof UserData;
  /** Zero-based. Always 0 in `settings`, which is a single record. */
  index: number;
  /** Null when the record is not an object. */
  field: string | null;
}

type ValidatorByField<Entity> = {
  [Field in keyof Entity]?: (value: Entity[Field], entity: Entity) => boolean;
};

/** Returns a validator that accepts each value once. */
function createUniquenessValidator(): (value: string) => boolean {
  const seenValues = new Set<string>();
  return (value) => {
    if (seenValues.has(value)) return false;
    seenValues.add(value);
    return true;
  };
}

function hasNoDuplicates(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function findInvalidField<Entity>(
  collection: keyof UserData,
  entities: readonly Entity[],
  validatorByField: ValidatorByField<Entity>,
): FieldLocation | undefined {
  const fields = Object.keys(validatorByField) as (keyof Entity & string)[];
  for (const [index, entity] of entities.entries()) {
    const field = fields.find((each) => !validatorByField[each]?.(entity[each], entity));
    if (field) return { collection, index, field };
  }
  return undefined;
}

/** Returns the first field of `data` that repeats a unique value or holds a broken reference. */
export function findIntegrityViolation(
  data: UserData,
  { findPromptKind, findHelpCardSituation }: CatalogLookups,
): FieldLocation | undefined {
  const careItemIds = new Set(data.careItems.map(({ id }) => id));
  const statusByMissionId = new Map(data.missions.map(({ id, status }) => [id, status]));
  const checkedInMissionIds = new Set(data.checkIns.map(({ missionId }) => missionId));
  const isFirstCheckInOfMission = createUniquenessValidator();

  return (
    findInvalidField('settings', [data.settings], { blockedTopics: hasNoDuplicates }) ??
    findInvalidField('kindWeights', data.kindWeights, { kind: createUniquenessValidator() }) ??
    findInvalidField('careItems', data.careItems, {
      id: createUniquenessValidator(),
      topics: hasNoDuplicates,
    }) ??
    findInvalidField('specialDays', data.specialDays, { id: createUniquenessValidator() }) ??
    findInvalidField('helpMemories', data.helpMemories, {
      id: createUniquenessValidator(),
      stepIds: (stepIds, { situation }) =>
        hasNoDuplicates(stepIds) && stepIds.every((id) => findHelpCardSituation(id) === situation),
      noticed: hasNoDuplicates,
    }) ??
    findInvalidField('missions', data.missions, {
      id: createUniquenessValidator(),
      date: createUniquenessValidator(),
      promptId: (promptId, { kind }) => findPromptKind(promptId) === kind,
      status: (status, { id }) => status !== 'done' || checkedInMissionIds.has(id),
      careItemId: (careItemId) => careItemId === null || careItemIds.has(careItemId),
      offeredPromptIds: (promptIds) => promptIds.every((id) => findPromptKind(id) !== undefined),
    }) ??
    findInvalidField('checkIns', data.checkIns, {
      id: createUniquenessValidator(),
      missionId: (id) => statusByMissionId.get(id) === 'done' && isFirstCheckInOfMission(id),
    })
  );
}
