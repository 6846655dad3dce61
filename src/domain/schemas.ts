import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import {
  CARE_CATEGORIES,
  DAY_WINDOWS,
  KINDS,
  MISSION_STATUSES,
  OUTCOMES,
  PRODUCT_IDS,
  SELECTION_REASONS,
  SITUATIONS,
  TOPICS,
} from './enums';
import { OBSERVATIONS } from './help/observations';
import { MAX_KIND_WEIGHT, MIN_KIND_WEIGHT } from './learning/kindWeight';
import { replaceUnstorableCharacters } from './storableText';
import {
  getTextLength,
  isBlankText,
  MAX_CARE_NOTE_LENGTH,
  MAX_CHECK_IN_NOTE_LENGTH,
  MAX_PARTNER_WORDS_LENGTH,
  MAX_SPECIAL_DAY_LABEL_LENGTH,
} from './textLength';

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(replaceUnstorableCharacters),
    v.check((text) => getTextLength(text) <= maxLength, `Text exceeds ${maxLength} graphemes`),
  );
}

function createRequiredTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(maxLength),
    v.check((text) => !isBlankText(text), 'Text is blank'),
  );
}

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

const existingDateCheck = v.check((text: string) => isValid(parseISO(text)), 'Date does not exist');

const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const TopicsSchema = v.array(v.picklist(TOPICS));
const CalendarDateSchema = v.pipe(v.string(), v.isoDate(), existingDateCheck);

/** Outputs UTC with milliseconds, so that stored timestamps sort chronologically as strings. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => parseISO(text)),
  v.date('Date does not exist'),
  v.transform((date) => date.toISOString()),
);

export const MissionSchema = v.object({
  id: IdSchema,
  date: CalendarDateSchema,
  kind: v.picklist(KINDS),
  promptId: IdSchema,
  alternatesUsed: createIntegerSchema(0, 1_000_000),
  status: v.picklist(MISSION_STATUSES),
  careItemId: v.nullable(IdSchema),
  /** Every prompt shown on `date`, including `promptId`. */
  offeredPromptIds: v.array(IdSchema),
  selectionReason: v.nullable(v.picklist(SELECTION_REASONS)),
});
export type Mission = v.InferOutput<typeof MissionSchema>;

export const MAX_EFFORT = 5;

export const CheckInInputSchema = v.object({
  outcome: v.picklist(OUTCOMES),
  effort: createIntegerSchema(1, MAX_EFFORT),
  note: createTextSchema(MAX_CHECK_IN_NOTE_LENGTH),
});
export type CheckInInput = v.InferOutput<typeof CheckInInputSchema>;

export const CheckInSchema = v.object({
  id: IdSchema,
  missionId: IdSchema,
  ...CheckInInputSchema.entries,
  /** The weight change after clamping, which an edit reverses. */
  appliedWeightDelta: v.pipe(v.number(), v.minValue(-0.05), v.maxValue(0.1)),
  createdAt: TimestampSchema,
});
export type CheckIn = v.InferOutput<typeof CheckInSchema>;

export const CareItemInputSchema = v.object({
  category: v.picklist(CARE_CATEGORIES),
  partnerWords: createRequiredTextSchema(MAX_PARTNER_WORDS_LENGTH),
  topics: TopicsSchema,
  heardOn: v.nullable(CalendarDateSchema),
  note: createTextSchema(MAX_CARE_NOTE_LENGTH),
});
export type CareItemInput = v.InferOutput<typeof CareItemInputSchema>;

export const CareItemSchema = v.object({
  id: IdSchema,
  ...CareItemInputSchema.entries,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type CareItem = v.InferOutput<typeof CareItemSchema>;

export const SpecialDayInputSchema = v.object({
  label: createRequiredTextSchema(MAX_SPECIAL_DAY_LABEL_LENGTH),
  month: createIntegerSchema(1, 12),
  window: v.picklist(DAY_WINDOWS),
  headsUp: v.boolean(),
});
export type SpecialDayInput = v.InferOutput<typeof SpecialDayInputSchema>;

export const SpecialDaySchema = v.object({ id: IdSchema, ...SpecialDayInputSchema.entries });
export type SpecialDay = v.InferOutput<typeof SpecialDaySchema>;

export const HelpMemorySchema = v.object({
  id: IdSchema,
  situation: v.picklist(SITUATIONS),
  stepIds: v.array(IdSchema),
  noticed: v.array(v.picklist(OBSERVATIONS)),
  savedAt: TimestampSchema,
});
export type HelpMemory = v.InferOutput<typeof HelpMemorySchema>;

export const KindWeightSchema = v.object({
  kind: v.picklist(KINDS),
  weight: v.pipe(v.number(), v.minValue(MIN_KIND_WEIGHT), v.maxValue(MAX_KIND_WEIGHT)),
  updatedAt: TimestampSchema,
});
export type KindWeight = v.InferOutput<typeof KindWeightSchema>;

export const MAX_RANDOM_SEED = 0x7fffffff;

export const SettingsSchema = v.object({
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  disclaimerAccepted: v.boolean(),
  lastBackupAt: v.nullable(TimestampSchema),
  randomSeed: createIntegerSchema(0, MAX_RANDOM_SEED),
  blockedTopics: TopicsSchema,
  isApart: v.boolean(),
  /** First date of the latest ended week whose review the user opened. */
  lastReviewedWeekStart: v.nullable(CalendarDateSchema),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Settings that belong to the device and are in no backup. */
export const DeviceSettingsSchema = v.object({ appLockOn: v.boolean() });
export type DeviceSettings = v.InferOutput<typeof DeviceSettingsSchema>;

export const EntitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.picklist(PRODUCT_IDS),
  expiresAt: v.nullable(TimestampSchema),
  willRenew: v.boolean(),
  lastVerifiedAt: TimestampSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

/** Everything that an import replaces and that "Delete all data" removes. */
export const UserDataSchema = v.object({
  settings: SettingsSchema,
  kindWeights: v.array(KindWeightSchema),
  careItems: v.array(CareItemSchema),
  specialDays: v.array(SpecialDaySchema),
  helpMemories: v.array(HelpMemorySchema),
  missions: v.array(MissionSchema),
  checkIns: v.array(CheckInSchema),
});
export type UserData = v.InferOutput<typeof UserDataSchema>;
