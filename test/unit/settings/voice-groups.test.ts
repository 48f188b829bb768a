import { getLocaleNames } from "@/domain/locale-names";
import { groupVoices } from "@/services/voice-groups";

function buildVoice(name, language, id = name) {
  return { id, name, language };
}

function listVoiceNames(voices) {
  return groupVoices(voices, "en-GB").flatMap((group) => group.voices.map((voice) => voice.name));
}

test.each([
  ["en-GB", "English", "United Kingdom"],
  ["pt_br", "Portuguese", "Brazil"],
  ["zh-Hant-TW", "Chinese", "Taiwan"],
  ["fil-PH", "Filipino", "Philippines"],
  ["iw-IL", "Hebrew", "Israel"],
  ["es-419", "Spanish", "Latin America"],
  ["cy", "Welsh", undefined],
  ["", "Other languages", undefined],
])("names the tag '%s' as %s", (languageTag, languageName, regionName) => {
  expect(getLocaleNames(languageTag)).toEqual({ languageName, regionName });
});

test("lists the phone's language first and the others alphabetically", () => {
  const voices = [buildVoice("Anna", "de-DE"), buildVoice("Zosia", "pl-PL"), buildVoice("Daniel", "en-GB")];

  expect(groupVoices(voices, "pl-PL").map((group) => group.languageName)).toEqual(["Polish", "English", "German"]);
});

test("lists the voices of the phone's region first", () => {
  const voices = [buildVoice("Aaron", "en-US"), buildVoice("Karen", "en-AU"), buildVoice("Martha", "en-GB")];

  expect(listVoiceNames(voices)).toEqual(["Martha", "Karen", "Aaron"]);
});

test("numbers the voices that have a technical name", () => {
  const voices = ["en-gb-x-gba-local", "en-GB-language", "en-GB-SMTf00"].map((name) => buildVoice(name, "en-GB"));

  expect(listVoiceNames(voices)).toEqual(["Voice 1", "Voice 2", "Voice 3"]);
});

test("gives a voice the same number in whatever order the engine lists it", () => {
  const voices = ["en-gb-x-gba-local", "en-gb-x-rjs-local"].map((name) => buildVoice(name, "en-GB"));

  expect(groupVoices([...voices].reverse(), "en-GB")).toEqual(groupVoices(voices, "en-GB"));
});

test("keeps a personal name that has a hyphen", () => {
  expect(listVoiceNames([buildVoice("Mei-Jia", "zh-TW")])).toEqual(["Mei-Jia"]);
});

test("distinguishes two voices with the same name and region", () => {
  const voices = [buildVoice("Daniel", "en-GB", "compact"), buildVoice("Daniel", "en-GB", "enhanced")];

  expect(listVoiceNames(voices)).toEqual(["Daniel", "Daniel 2"]);
});
