// The fixtures are exports of format version 1, made from generated media. Every release must open them: never
// regenerate them.
import path from "node:path";
import { pathToFileURL } from "node:url";
import { importFile, launchDevice, listUserStories, readFileBytes, readStoryContent } from "@/test/support/archives";

function getFixtureUri(fileName) {
  return pathToFileURL(path.join(__dirname, "../../fixtures/archive-v1", fileName)).href;
}

function readFixtureHex(fileName) {
  return readFileBytes(getFixtureUri(fileName)).toString("hex");
}

test("opens a story of format version 1", async () => {
  const services = await launchDevice();

  await importFile(services, getFixtureUri("story.obz"));

  expect(readStoryContent(services, listUserStories(services)[0])).toMatchObject({
    title: "Seaside 🏖️",
    items: [
      {
        caption: "We saw the sea.",
        targetWord: "sea",
        image: readFixtureHex("photo.jpg"),
        imageWidth: 96,
        imageHeight: 72,
        audio: readFixtureHex("recording.wav"),
        audioDurationMs: 500,
      },
      {
        caption: "שלום",
        image: readFixtureHex("drawing.png"),
        imageCredit: { author: "And Then", license: "CC0" },
        intruderCandidate: false,
      },
      { caption: "", source: "symbol", symbolSet: "mulberry", symbolId: "hill", sourceImageId: "mulberry:hill" },
    ],
  });
});

test("restores a backup of format version 1", async () => {
  const services = await launchDevice();

  await importFile(services, getFixtureUri("backup.obz"), (staged) =>
    staged.addStories({ shouldRestoreSettings: true }),
  );

  expect(listUserStories(services).map((story) => story.title)).toEqual(["Seaside 🏖️", "Walk"]);
  expect(services.settingsRepository.settings.getValue()).toMatchObject({ fontSize: "XL", speechRate: "slow" });
});
