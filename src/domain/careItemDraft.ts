import * as v from 'valibot';
import type { CareCategory } from './enums';
import { CareItemInputSchema, type CareItemInput } from './schemas';
import { isBlankText } from './textLength';

/** The values of a form, which may be incomplete. */
export interface CareItemDraft extends Omit<CareItemInput, 'category'> {
  category: CareCategory | null;
  /** Whether the user chose "None of these". */
  isWithoutTopic: boolean;
}

type CareItemErrorCode =
  'categoryMissing' | 'wordsMissing' | 'wordsTooLong' | 'topicsMissing' | 'noteTooLong';

type CareItemValidation =
  | { input: CareItemInput; errorCode?: undefined }
  | { input?: undefined; errorCode: CareItemErrorCode };

/** Returns the trimmed input of a valid `draft`, or else its first error in form order. */
export function validateCareItemDraft(draft: CareItemDraft): CareItemValidation {
  const { entries } = CareItemInputSchema;
  const { category, topics, heardOn, isWithoutTopic } = draft;
  const partnerWords = draft.partnerWords.trim();
  const note = draft.note.trim();

  if (category === null) return { errorCode: 'categoryMissing' };
  if (isBlankText(partnerWords)) return { errorCode: 'wordsMissing' };
  if (!v.is(entries.partnerWords, partnerWords)) return { errorCode: 'wordsTooLong' };
  if (category === 'boundary' && topics.length === 0 && !isWithoutTopic) {
    return { errorCode: 'topicsMissing' };
  }
  if (!v.is(entries.note, note)) return { errorCode: 'noteTooLong' };
  return { input: { category, partnerWords, topics, heardOn, note } };
}
