import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import isDeepEqual from "fast-deep-equal";
import { listMediaUris } from "@/domain/story";
import { advanceTime, pressButtons, renderApp } from "@/test/support/render-app";
import { buildRecording, buildStory } from "@/test/support/stories";

const SEED = 2125;
const LAUNCH_COUNT = 20;
const TAP_COUNT_PER_LAUNCH = 50;
/** Each launch starts on Home or at a guarded action, which chance alone would seldom reach. */
const STARTING_BUTTON_NAMES = [[], ["Settings"], ["More: Walk", "Edit"], ["More: Walk", "Delete"]];
/** Long enough for a sheet to close. */
const TAP_INTERVAL_MS = 250;
const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;
const TEST_TIMEOUT_MS = 600_000;

/** A Park–Miller generator with the signature of Math.random. */
function createRandomSource(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function readSavedState({ keyValueStore, fileStore }, story) {
  return {
    settingsRecord: keyValueStore.values.get("settings"),
    storyRecord: keyValueStore.values.get(`story:${story.id}`),
    mediaUris: listMediaUris(story.items).filter((uri) => fileStore.hasFile(fileStore.documentDirectoryUri + uri)),
  };
}

/** Checks the visibility of the drawn controls only, because checking all of them takes a fifth of the test's time. */
function drawVisibleControl(random) {
  const controls = screen.getAllByRole(CONTROL_ROLES, { disabled: false, includeHiddenElements: true });
  while (controls.length > 0) {
    const [control] = controls.splice(Math.floor(random() * controls.length), 1);
    if (!isHiddenFromAccessibility(control)) {
      return control;
    }
  }
  throw new Error("The screen has no visible, enabled control");
}

async function tapRandomControl(random) {
  fireEvent.press(drawVisibleControl(random));
  await advanceTime(TAP_INTERVAL_MS);
}

/** Returns the saved state before the taps, and after the first tap that changed it or else the last tap. */
async function runRandomTaps(settings) {
  const random = createRandomSource(SEED);
  // The games shuffle with Math.random, which decides the controls on screen.
  jest.spyOn(Math, "random").mockImplementation(createRandomSource(SEED + 1));
  const story = buildStory({
    title: "Walk",
    items: ["Coat", "Park", "Tea"].map((caption) => ({ caption, ...buildRecording() })),
  });
  const { user, platform, restartApp } = await renderApp({ stories: [story], settings });
  const initialState = readSavedState(platform, story);
  const isUnchanged = () => isDeepEqual(readSavedState(platform, story), initialState);

  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT && isUnchanged(); launchIndex += 1) {
    // The preset's mock components record every call, which retains each unmounted screen.
    jest.clearAllMocks();
    await restartApp();
    await pressButtons(user, ...STARTING_BUTTON_NAMES[launchIndex % STARTING_BUTTON_NAMES.length]);
    await advanceTime(TAP_INTERVAL_MS);
    for (let tapIndex = 0; tapIndex < TAP_COUNT_PER_LAUNCH && isUnchanged(); tapIndex += 1) {
      await tapRandomControl(random);
    }
  }
  return { initialState, finalState: readSavedState(platform, story) };
}

jest.setTimeout(TEST_TIMEOUT_MS);

test("changes no saved story, media file or setting under 1,000 random taps while locked", async () => {
  const { initialState, finalState } = await runRandomTaps({ supporterCode: "2580" });

  expect(finalState).toEqual(initialState);
});

test("changes something saved under random taps while unlocked", async () => {
  const { initialState, finalState } = await runRandomTaps({ supporterCode: null });

  expect(finalState).not.toEqual(initialState);
});
