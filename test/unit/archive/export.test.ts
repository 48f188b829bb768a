import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { createArchiveFileName } from "@/domain/archive/file-names";
import { exportBackup, exportStory } from "@/services/archive/export-archive";
import { createJpegBytes } from "@/test/fakes/jpeg-bytes";
import {
  createBackupFile,
  createStoryFile,
  launchDevice,
  readFileBytes,
  readJsonEntry,
  readZipEntries,
} from "@/test/support/archives";
import { launchServices } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";

async function exportRootBoard(story) {
  const uri = await createStoryFile(story);
  return readJsonEntry(uri, readJsonEntry(uri, "manifest.json").root);
}

function listCachedArchives({ fileStore }) {
  const paths = fs.readdirSync(fileURLToPath(fileStore.cacheDirectoryUri), { recursive: true });
  return paths.filter((path) => path.endsWith(".obz"));
}

describe("Open Board Format", () => {
  const buildRecordedStory = () => buildStory({ items: [buildRecording(), buildRecording()] });

  test("the manifest lists every board, image and sound", async () => {
    const uri = await createStoryFile(buildRecordedStory());

    const { format, paths } = readJsonEntry(uri, "manifest.json");

    expect(format).toBe("open-board-0.1");
    expect(["manifest.json", ...Object.values(paths).flatMap(Object.values)].sort()).toEqual(
      Object.keys(readZipEntries(uri)).sort(),
    );
  });

  test("ids are unique across a backup", async () => {
    const uri = await createBackupFile([buildRecordedStory(), buildRecordedStory()]);

    const boards = Object.values(readJsonEntry(uri, "manifest.json").paths.boards).map((path) =>
      readJsonEntry(uri, path),
    );

    const ids = boards
      .flatMap((board) => [board, ...board.buttons, ...board.images, ...board.sounds])
      .map(({ id }) => id);
    expect(new Set(ids).size).toBe(14);
  });

  test("the grid is rows × columns, padded with null", async () => {
    const { grid, buttons } = await exportRootBoard(buildStory({ itemCount: 5 }));

    const ids = buttons.map((button) => button.id);
    expect(grid).toEqual({ rows: 2, columns: 4, order: [ids.slice(0, 4), [ids[4], null, null, null]] });
  });

  test("a photo has a size and a content type, and neither a URL nor a licence", async () => {
    const { images } = await exportRootBoard(buildStory());

    expect(images[0]).toEqual({
      id: "image-1-1",
      path: "images/1-1.jpg",
      content_type: "image/jpeg",
      width: 1600,
      height: 1200,
    });
  });

  test("symbols and credited pictures have a licence", async () => {
    const items = [{ source: "symbol", symbolSet: "mulberry" }, { imageCredit: { author: "Artist", license: "CC0" } }];

    const { images } = await exportRootBoard(buildStory({ items }));

    expect(images.map((image) => image.license)).toEqual([
      { type: "CC BY-SA 4.0", author_name: "Steve Lee" },
      { type: "CC0", author_name: "Artist" },
    ]);
  });

  test("a sound has its duration in whole seconds", async () => {
    const { sounds } = await exportRootBoard(buildStory({ items: [buildRecording(2300), {}] }));

    expect(sounds).toEqual([{ id: "sound-1-1", path: "sounds/1-1.m4a", content_type: "audio/mp4", duration: 3 }]);
  });
});

test("stores media without compressing it", async () => {
  const story = buildStory();

  const archiveBytes = readFileBytes(await createStoryFile(story));

  expect(archiveBytes.includes(createJpegBytes(story.items[0].imageUri))).toBe(true);
});

test("a backup leaves out the built-in stories", async () => {
  const story = buildStory();

  const { paths } = readJsonEntry(await createBackupFile([story]), "manifest.json");

  expect(Object.keys(paths.boards)).toEqual([story.id]);
});

test("a backup reports a story that could not be read", async () => {
  const { platform } = await launchDevice(buildStory());
  platform.keyValueStore.values.set("story:corrupt", "{");

  const { omissions } = await exportBackup(await launchServices(platform));

  expect(omissions).toEqual(["unreadableStory"]);
});

test("a backup does not contain the supporter code", async () => {
  const uri = await createBackupFile([buildStory()], { supporterCode: "1234" });

  expect(readJsonEntry(uri, "ext_andthen_settings.json")).not.toHaveProperty("supporterCode");
});

test.each([
  ["Sunday lunch", "Sunday lunch.obz"],
  ["../../Mum's 1/2: <day>?", "Mum's 1 2 day.obz"],
  ["يوم العيد", "يوم العيد.obz"],
  ["🏖️", "Story.obz"],
  ["Cut \uD83D", "Cut.obz"],
])("names the file of %j %j", (title, expectedFileName) => {
  expect(createArchiveFileName(title)).toBe(expectedFileName);
});

test("reports progress for each picture", async () => {
  const services = await launchDevice(buildStory({ itemCount: 2 }), buildStory({ itemCount: 2 }));
  const reports = [];

  await exportBackup(services, { onProgress: (progress) => reports.push(progress) });

  expect(reports).toEqual([0, 1, 2, 3, 4].map((completedCount) => ({ completedCount, totalCount: 4 })));
});

test("a backup replaces the previous backup's temporary file", async () => {
  const services = await launchDevice(buildStory());
  await exportBackup(services);

  await exportBackup(services);

  expect(listCachedArchives(services.platform)).toHaveLength(1);
});

test("a cancelled export leaves no file", async () => {
  const services = await launchDevice(buildStory());
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  await expect(exportBackup(services, { signal: controller.signal, onProgress })).rejects.toThrow("aborted");

  expect(listCachedArchives(services.platform)).toEqual([]);
});

test("full storage half-way leaves no file", async () => {
  const story = buildStory();
  const services = await launchDevice(story);
  services.platform.storageFaults.fillStorageAfter(5);

  await expect(exportStory(services, story)).rejects.toMatchObject({ name: "StorageWriteError" });

  expect(listCachedArchives(services.platform)).toEqual([]);
});
