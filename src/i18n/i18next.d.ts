import 'i18next';
import type { Translation } from './loadTranslation';

/** Catalog text is keyed by ids that are stored as plain strings. Catalog tests check those keys. */
interface CatalogText {
  prompts: Record<string, { text: string; reason: string; widgetText: string }>;
  helpCards: {
    cards: Record<string, { title: string; body: string; say: string }>;
    observations: Translation['helpCards']['observations'];
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Omit<Translation, keyof CatalogText> & CatalogText };
  }
}
