import languageData from "cldr-localenames-full/main/en-GB/languages.json";
import territoryData from "cldr-localenames-full/main/en-GB/territories.json";

// Hermes has no Intl.DisplayNames, so the names come from the CLDR data that it would use.
const LANGUAGE_NAMES: Partial<Record<string, string>> = languageData.main["en-GB"].localeDisplayNames.languages;
const REGION_NAMES: Partial<Record<string, string>> = territoryData.main["en-GB"].localeDisplayNames.territories;
/** Codes that Android's speech engines report, and that CLDR lists under another code. */
const LANGUAGE_ALIASES: Partial<Record<string, string>> = { cmn: "zh", in: "id", iw: "he" };

interface LocaleNames {
  languageName: string;
  regionName: string | undefined;
}

/** Returns the English names of the language and the region of a tag such as "en-GB" or "zh-Hant-TW". */
export function getLocaleNames(languageTag: string): LocaleNames {
  const [languageCode, ...subtags] = languageTag.split(/[-_]/);
  return {
    languageName: LANGUAGE_NAMES[LANGUAGE_ALIASES[languageCode] ?? languageCode] ?? "Other languages",
    regionName: subtags.map((subtag) => REGION_NAMES[subtag.toUpperCase()]).find((name) => name !== undefined),
  };
}
