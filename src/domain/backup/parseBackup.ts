import * as v from 'valibot';
import { KINDS } from '../enums';
import { TimestampSchema, UserDataSchema } from '../schemas';
import { BACKUP_APP_ID, BACKUP_SCHEMA_VERSION, type Backup } from './backupFormat';
import {
  findIntegrityViolation,
  type CatalogLookups,
  type FieldLocation,
} from './findIntegrityViolation';

export type ParseFailure =
  | { status: 'malformedJson' | 'otherApp' | 'unknownVersion' | 'incomplete' }
  | { status: 'invalidRecord'; location: FieldLocation };

export type ParseResult = { status: 'valid'; backup: Backup } | ParseFailure;

const HeaderSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  schemaVersion: v.optional(v.unknown()),
});

const CollectionSchema = v.keyof(UserDataSchema);

const BackupSchema = v.pipe(
  v.object({ exportedAt: TimestampSchema, ...UserDataSchema.entries }),
  v.transform(({ exportedAt, ...data }) => ({ exportedAt, data })),
);

/** One schema for each released `schemaVersion`. Each outputs the current shape. */
const SCHEMA_BY_VERSION = new Map<unknown, v.GenericSchema<unknown, Backup>>([
  [BACKUP_SCHEMA_VERSION, BackupSchema],
]);

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    return undefined;
  }
}

function convertIssueToFailure(issue: v.BaseIssue<unknown>): ParseFailure {
  const [collection, ...keys] = issue.path?.map(({ key }) => key) ?? [];
  if (!v.is(CollectionSchema, collection) || keys.length === 0) return { status: 'incomplete' };
  const [index, field] = collection === 'settings' ? [0, ...keys] : keys;
  return {
    status: 'invalidRecord',
    location: { collection, index: Number(index), field: typeof field === 'string' ? field : null },
  };
}

/** Validates a backup file's `text`. The entitlement and unknown keys are dropped. Never throws. */
export function parseBackup(text: string, catalog: CatalogLookups): ParseResult {
  const file = parseJson(text);
  if (file === undefined) return { status: 'malformedJson' };
  if (!v.is(HeaderSchema, file)) return { status: 'otherApp' };

  const schema = SCHEMA_BY_VERSION.get(file.schemaVersion);
  if (!schema) return { status: 'unknownVersion' };

  const result = v.safeParse(schema, file, { abortEarly: true });
  if (!result.success) return convertIssueToFailure(result.issues[0]);

  const backup = result.output;
  if (backup.data.kindWeights.length < KINDS.length) return { status: 'incomplete' };

  const location = findIntegrityViolation(backup.data, catalog);
  return location ? { status: 'invalidRecord', location } : { status: 'valid', backup };
}
