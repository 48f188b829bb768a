import fc from "fast-check";
import { listMediaUris } from "@/domain/story";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { createBackupFile, createStoryFile, launchDevice, listReferencedMediaUris } from "@/test/support/archives";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";
import { buildRecording, buildStory } from "@/test/support/stories";
import { expectCompleteChange, expectOldOrNewStories, readModel, readModelStory } from "./library-model";
import { EDIT_NAMES, OPERATION_NAMES, planOperation } from "./operations";

const SEED = 20_270_108;

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...OPERATION_NAMES),
  /** Selects the story or the archive. */
  targetIndex: fc.nat(11),
  editNames: fc.array(fc.constantFrom(...EDIT_NAMES), { maxLength: 3 }),
  faultKind: fc.constantFrom("none", "failedWrite", "processDeath"),
  faultStepIndex: fc.nat(13),
});

/** A failed write affects one storage step. After a process death, no later step has an effect either. */
function injectFault({ storageFaults }, faultKind, faultStepIndex) {
  const fault = { hasOccurred: false };
  let stepIndex = 0;
  storageFaults.onStep = () => {
    const isFaultStep = faultKind !== "none" && stepIndex++ === faultStepIndex;
    if (isFaultStep || (fault.hasOccurred && faultKind === "processDeath")) {
      fault.hasOccurred = true;
      throw new Error(`Injected ${faultKind}`);
    }
  };
  return fault;
}

async function runWithFault(platform, { faultKind, faultStepIndex }, run) {
  const fault = injectFault(platform, faultKind, faultStepIndex);
  const [{ status, reason }] = await Promise.allSettled([run()]);
  // Lets writes that the operation did not await reach the fault too.
  await new Promise(setImmediate);
  injectFault(platform, "none");
  if (status === "rejected" && !fault.hasOccurred) {
    throw reason;
  }
  return { isRejected: status === "rejected", isProcessDead: fault.hasOccurred && faultKind === "processDeath" };
}

async function createArchive(stories) {
  const sender = await launchDevice(...stories);
  return {
    uri: await (stories.length === 1 ? createStoryFile(stories[0]) : createBackupFile(stories)),
    stories: stories.map((story) => ({ id: story.id, content: readModelStory(sender, story) })),
  };
}

/** Returns two versions of one story, and a backup that holds the first version and another story. */
function createArchives() {
  const buildVersion = (id) => buildStory({ id, title: id, items: [buildRecording(), {}] });
  const [firstVersion, secondVersion, otherStory] = ["picnic", "picnic", "walk"].map(buildVersion);
  return Promise.all([[firstVersion], [secondVersion], [firstVersion, otherStory]].map(createArchive));
}

async function expectOnlyReferencedMedia(services) {
  const draftMediaUris = listMediaUris(services.draftRepository.draft.getValue()?.items ?? []);
  const referencedUris = new Set([...listReferencedMediaUris(services), ...draftMediaUris]);
  expect(await listStoredMediaUris(services.platform)).toEqual([...referencedUris].sort());
}

/** Installing the built-in stories would add 14 file writes to each sequence. */
function createPlatformWithoutBuiltInStories() {
  const platform = createFakePlatform();
  platform.bundledAssets.readAssetText = async () => "[]";
  return platform;
}

async function expectNoLossInSequence(steps, archives) {
  const platform = createPlatformWithoutBuiltInStories();
  let services = await launchServices(platform);
  let model = {};

  for (const [index, step] of steps.entries()) {
    const storyIds = Object.keys(model);
    const { change, run } = planOperation(step.operationName, {
      services,
      model,
      storyId: storyIds[step.targetIndex % storyIds.length],
      archive: archives[step.targetIndex % archives.length],
      editNames: step.editNames,
      text: `step ${index}`,
    });
    const { isRejected, isProcessDead } = await runWithFault(platform, step, run);
    if (isProcessDead) {
      services = await launchServices(platform);
      await expectOnlyReferencedMedia(services);
    }
    const actualModel = readModel(services);
    if (isRejected && isProcessDead) {
      expectOldOrNewStories(actualModel, model, change);
    } else {
      expectCompleteChange(actualModel, model, isRejected ? {} : change);
    }
    model = actualModel;
  }

  services = await launchServices(platform);
  expect(readModel(services)).toEqual(model);
  await expectOnlyReferencedMedia(services);
}

test("keeps every story whole through 1,000 random sequences with failed writes and process deaths", async () => {
  const archives = await createArchives();
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, (steps) => expectNoLossInSequence(steps, archives)),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each(["failedWrite", "processDeath"])(
  "deletes no media after a store reset, with a %s at any step",
  async (faultKind) => {
    const story = buildStory({ items: [buildRecording(), buildRecording()] });

    // The launch after a reset takes 23 storage steps.
    for (let faultStepIndex = 0; faultStepIndex < 25; faultStepIndex += 1) {
      const { platform } = await launchDevice(story);
      platform.keyValueStore.values.clear();

      await runWithFault(platform, { faultKind, faultStepIndex }, () => launchServices(platform));
      await launchServices(platform);
      const { mediaStore } = await launchServices(platform);

      expect(await mediaStore.listRecoveredMediaUris()).toHaveLength(4);
    }
  },
);
