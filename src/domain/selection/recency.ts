import { addCalendarDays, type CalendarDate } from '../calendar';
import { findDayRecord, type DayRecord } from '../history';
import type { Prompt } from '../prompt';

interface RecencyRule {
  dayCount: number;
  /** Whether prompts that the user replaced on other dates count as recent. */
  includesReplaced: boolean;
}

/** From strictest to loosest. Each also excludes every prompt already offered on the date itself. */
const RECENCY_RULES: readonly RecencyRule[] = [
  { dayCount: 60, includesReplaced: true },
  { dayCount: 60, includesReplaced: false },
  { dayCount: 30, includesReplaced: false },
  { dayCount: 0, includesReplaced: false },
];

function getRecentPromptIds(
  history: readonly DayRecord[],
  date: CalendarDate,
  rule: RecencyRule,
): Set<string> {
  const startDate = addCalendarDays(date, -rule.dayCount);
  // Later records exist after westward travel or a clock correction.
  const endDate = addCalendarDays(date, rule.dayCount);
  const promptIds = new Set<string>();
  for (const { mission } of history) {
    if (mission.date < startDate || mission.date > endDate) continue;
    promptIds.add(mission.promptId);
    if (rule.includesReplaced || mission.date === date) {
      mission.offeredPromptIds.forEach((promptId) => promptIds.add(promptId));
    }
  }
  return promptIds;
}

/** Returns the `prompts` that pass the strictest recency rule that leaves a candidate. */
export function excludeRecentPrompts(
  prompts: readonly Prompt[],
  history: readonly DayRecord[],
  date: CalendarDate,
): Prompt[] {
  for (const rule of RECENCY_RULES) {
    const recentPromptIds = getRecentPromptIds(history, date, rule);
    const candidates = prompts.filter(({ id }) => !recentPromptIds.has(id));
    if (candidates.length > 0) return candidates;
  }
  const currentPromptId = findDayRecord(history, date)?.mission.promptId;
  return prompts.filter(({ id }) => id !== currentPromptId);
}
