import * as v from 'valibot';
import { SpecialDayInputSchema, type SpecialDayInput } from './schemas';
import { isBlankText } from './textLength';

/** The values of a form, which may be incomplete. */
export interface SpecialDayDraft extends Omit<SpecialDayInput, 'month'> {
  month: number | null;
}

type SpecialDayValidation =
  | { input: SpecialDayInput; errorCode?: undefined }
  | { input?: undefined; errorCode: 'labelMissing' | 'labelTooLong' | 'monthMissing' };

/** Returns the trimmed input of a valid `draft`, or else its first error in form order. */
export function validateSpecialDayDraft(draft: SpecialDayDraft): SpecialDayValidation {
  const { month, window, headsUp } = draft;
  const label = draft.label.trim();

  if (isBlankText(label)) return { errorCode: 'labelMissing' };
  if (!v.is(SpecialDayInputSchema.entries.label, label)) return { errorCode: 'labelTooLong' };
  if (month === null) return { errorCode: 'monthMissing' };
  return { input: { label, month, window, headsUp } };
}
