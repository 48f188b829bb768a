import { getLocaleNames } from "@/domain/locale-names";
import type { Voice } from "@/platform/speech-synthesizer";

/** Android engines name a voice after its language tag: "en-gb-x-gba-local", "en-GB-SMTf00". */
const TECHNICAL_NAME_PATTERN = /^[a-z]{2,3}([-_]|$)/;

export interface VoiceOption {
  id: string;
  /** Unique within its language and region. */
  name: string;
  languageName: string;
  regionName: string | undefined;
}

export interface VoiceGroup {
  languageName: string;
  voices: VoiceOption[];
}

/** Numbers the voices that have a technical name ("Voice 1") or repeat an earlier name ("Daniel 2"). */
function createVoiceOptions(voices: readonly Voice[]): VoiceOption[] {
  const nameCounts = new Map<string, number>();
  // Android lists voices in no fixed order, and a voice must keep its number.
  const sortedVoices = [...voices].sort((first, second) => (first.id < second.id ? -1 : 1));

  return sortedVoices.map(({ id, name, language }) => {
    const { languageName, regionName } = getLocaleNames(language);
    const isTechnical = TECHNICAL_NAME_PATTERN.test(name);
    const baseName = isTechnical ? "Voice" : name;
    const key = `${languageName}/${regionName}/${baseName}`;
    const count = (nameCounts.get(key) ?? 0) + 1;
    nameCounts.set(key, count);
    return { id, name: isTechnical || count > 1 ? `${baseName} ${count}` : baseName, languageName, regionName };
  });
}

/** Groups `voices` by language. The language and the region of `deviceLocale` come first, then the alphabet. */
export function groupVoices(voices: readonly Voice[], deviceLocale: string): VoiceGroup[] {
  const collator = new Intl.Collator("en-GB");
  const deviceNames = getLocaleNames(deviceLocale);
  const options = createVoiceOptions(voices);

  function compareNames(first = "", second = "", preferredName?: string): number {
    return Number(second === preferredName) - Number(first === preferredName) || collator.compare(first, second);
  }

  return [...new Set(options.map((option) => option.languageName))]
    .sort((first, second) => compareNames(first, second, deviceNames.languageName))
    .map((languageName) => ({
      languageName,
      voices: options
        .filter((option) => option.languageName === languageName)
        .sort((first, second) => compareNames(first.regionName, second.regionName, deviceNames.regionName)),
    }));
}
