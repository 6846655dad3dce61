export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. Includes the per-app language. */
  languageTags: readonly string[];
  /** ISO 3166 code of the device's region. */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface Localization {
  getPreferences(): LocalePreferences;
  openLanguageSettings(): Promise<void>;
}
