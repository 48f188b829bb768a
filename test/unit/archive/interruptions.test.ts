import { stageImport } from "@/services/archive/stage-import";
import { createTaskMonitor } from "@/services/archive/task-monitor";
import {
  createBackupFile,
  importFile,
  launchDevice,
  listReferencedMediaUris,
  listUserStories,
  readStorageState,
  writeExternalFile,
} from "@/test/support/archives";
import { buildForeignBoard } from "@/test/support/foreign-boards";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";
import { buildStory } from "@/test/support/stories";

/** The copy of the file, 6 pictures, 3 records and the settings. */
const RESTORE_WRITE_COUNT = 11;

async function arrangeRestore() {
  const stories = Array.from({ length: 3 }, () => buildStory({ itemCount: 2 }));
  const services = await launchDevice(buildStory());
  const backupUri = await createBackupFile(stories, { fontSize: "XL" });
  return { services, backupUri, initialState: await readStorageState(services.platform) };
}

function createCancellingOptions(stepCount) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === stepCount && controller.abort(),
  };
}

test.each([...Array(RESTORE_WRITE_COUNT).keys()])(
  "a restore changes nothing when storage is full after %d writes",
  async (writeCount) => {
    const { services, backupUri, initialState } = await arrangeRestore();
    services.platform.storageFaults.fillStorageAfter(writeCount);

    const result = importFile(services, backupUri, (staged) => staged.addStories({ shouldRestoreSettings: true }));

    await expect(result).rejects.toMatchObject({ name: "StorageWriteError" });
    expect(await readStorageState(services.platform)).toEqual(initialState);
    expect(services.settingsRepository.settings.getValue().fontSize).toBe("M");
  },
);

test("full storage is not mistaken for an unusable picture of another app's board", async () => {
  const services = await launchDevice();
  services.platform.storageFaults.fillStorageAfter(4);

  const result = importFile(services, writeExternalFile(JSON.stringify(buildForeignBoard())));

  await expect(result).rejects.toMatchObject({ name: "StorageWriteError" });
  expect(await listStoredMediaUris(services.platform)).toEqual([]);
});

test("a restore succeeds on a second attempt after space was freed", async () => {
  const { services, backupUri } = await arrangeRestore();
  const stagedImport = await stageImport(services, backupUri);
  services.platform.storageFaults.fillStorageAfter(2);
  await expect(stagedImport.addStories()).rejects.toMatchObject({ name: "StorageWriteError" });
  services.platform.storageFaults.isStorageFull = false;

  await stagedImport.addStories();

  expect(listUserStories(services)).toHaveLength(4);
  expect(await listStoredMediaUris(services.platform)).toEqual(listReferencedMediaUris(services));
});

test("cancelling while the file is read changes nothing", async () => {
  const { services, backupUri, initialState } = await arrangeRestore();

  await expect(stageImport(services, backupUri, createCancellingOptions(3))).rejects.toThrow("aborted");

  expect(await readStorageState(services.platform)).toEqual(initialState);
});

test("cancelling while the stories are added changes nothing", async () => {
  const { services, backupUri, initialState } = await arrangeRestore();

  const result = importFile(services, backupUri, (staged) => staged.addStories(createCancellingOptions(2)));

  await expect(result).rejects.toThrow("aborted");
  expect(await readStorageState(services.platform)).toEqual(initialState);
});

test("a process death during the preview leaves nothing after the next launch", async () => {
  const { services, backupUri, initialState } = await arrangeRestore();
  await stageImport(services, backupUri);

  await launchServices(services.platform);

  expect(await readStorageState(services.platform)).toEqual(initialState);
});

test("leaving the preview while stories are being added deletes none of their files", async () => {
  const { services, backupUri } = await arrangeRestore();
  const stagedImport = await stageImport(services, backupUri);

  await Promise.all([stagedImport.addStories(), stagedImport.releaseMedia()]);

  expect(await listStoredMediaUris(services.platform)).toEqual(listReferencedMediaUris(services));
});

test("a task that has used its time slice lets a pending Cancel through", async () => {
  const controller = new AbortController();
  const monitor = createTaskMonitor({ signal: controller.signal });
  setTimeout(() => controller.abort(), 0);
  jest.spyOn(performance, "now").mockReturnValueOnce(Infinity);

  await expect(monitor.runCheckpoint()).rejects.toThrow("aborted");
});
