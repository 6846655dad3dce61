import type { Prompt } from '../../domain/prompt';
import { APPRECIATE_PROMPTS } from './appreciate';
import { CARE_PROMPTS } from './care';
import { LISTEN_PROMPTS } from './listen';
import { RECONNECT_PROMPTS } from './reconnect';
import { REPAIR_PROMPTS } from './repair';

export const PROMPTS: readonly Prompt[] = [
  ...LISTEN_PROMPTS,
  ...APPRECIATE_PROMPTS,
  ...RECONNECT_PROMPTS,
  ...CARE_PROMPTS,
  ...REPAIR_PROMPTS,
];

const PROMPTS_BY_ID = new Map(PROMPTS.map((prompt) => [prompt.id, prompt]));

export function hasPrompt(promptId: string): boolean {
  return PROMPTS_BY_ID.has(promptId);
}

/** Throws if `promptId` is not in the catalog. */
export function getPrompt(promptId: string): Prompt {
  const prompt = PROMPTS_BY_ID.get(promptId);
  if (!prompt) {
    throw new Error(`Unknown promptId: "${promptId}"`);
  }
  return prompt;
}
