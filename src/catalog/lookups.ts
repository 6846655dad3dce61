import type { CatalogLookups } from '../domain/backup/findIntegrityViolation';
import { getHelpCard, hasHelpCard } from './help';
import { getPrompt, hasPrompt } from './prompts';

export const CATALOG_LOOKUPS: CatalogLookups = {
  findPromptKind: (id) => (hasPrompt(id) ? getPrompt(id).kind : undefined),
  findHelpCardSituation: (id) => (hasHelpCard(id) ? getHelpCard(id).situation : undefined),
};
