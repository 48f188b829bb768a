import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { buildStory } from "@/test/support/stories";

/** Defines a scene that opens `url` and presses `buttonNames`. */
function defineExerciseScene(name, url, buttonNames = [], stories = []) {
  defineScene(name, async ({ app }) => {
    await app.openApp({ url, stories });
    await app.pressButtons(...buttonNames);
  });
}

/** Builds a story in which only the first picture has a sound, so that it is the only question. */
function buildOneQuestionStory({ caption, targetWord }) {
  return buildStory({ id: "one-question", items: [{ caption, targetWord }, {}, {}, {}] });
}

const extremeStory = buildExtremeStory();
const silentStory = buildStory({ title: "The garden", items: [{}, {}] });

defineExerciseScene("listen-story-choice", "/games/listen", [], [silentStory]);
defineExerciseScene("listen-two-choices", "/games/listen/cake?choiceCount=2");
defineExerciseScene("listen-hints", "/games/listen/cake", ["Hint", "Hint"]);
defineExerciseScene("listen-uncaptioned", "/games/listen/uncaptioned", [], [buildUncaptionedStory()]);
defineExerciseScene(
  "listen-longest-caption",
  "/games/listen/one-question?choiceCount=4",
  ["Hint"],
  [buildOneQuestionStory(extremeStory.items[0])],
);

defineScene("listen-right", async ({ app }) => {
  await app.openApp({ url: "/games/listen/cake?choiceCount=4" });
  await app.pressButtons("Listen again");
  await app.pressButtons((await app.listSpokenTexts()).at(-1));
});

defineExerciseScene("name-story-choice", "/games/name", [], [buildUncaptionedStory(), buildStory()]);
defineExerciseScene("name-start", "/games/name/cake");
defineExerciseScene("name-hint-gap", "/games/name/cake", ["Hint"]);
defineExerciseScene("name-hint-letter", "/games/name/cake", ["Hint", "Hint"]);
defineExerciseScene("name-hint-word", "/games/name/strawberry-jam", ["Hint", "Hint", "Hint", "Hint"]);
defineExerciseScene("name-answered", "/games/name/cake", ["I said it"]);
defineExerciseScene("name-longest-caption", "/games/name/extreme", ["Hint", "Hint"], [extremeStory]);
defineExerciseScene("name-portrait", "/games/name/extreme", ["I said it", "Next", "Hint"], [extremeStory]);
defineExerciseScene(
  "name-right-to-left",
  "/games/name/one-question",
  ["Hint", "Hint"],
  [buildOneQuestionStory({ caption: "אני אוכל ביצה בבוקר.", targetWord: "ביצה" })],
);
defineExerciseScene(
  "name-success",
  "/games/name/one-question",
  ["I said it", "Finish"],
  [buildOneQuestionStory({ caption: "Hill", targetWord: "Hill" })],
);

defineExerciseScene("tell-story-choice", "/games/tell");
defineExerciseScene("tell-level-picture", "/games/tell/cake");
defineExerciseScene("tell-level-word", "/games/tell/cake?level=word");
defineExerciseScene("tell-level-repeat", "/games/tell/noodles?level=sentence");
defineExerciseScene("tell-longest-caption", "/games/tell/extreme", ["I said it"], [extremeStory]);
defineExerciseScene("tell-panorama", "/games/tell/extreme", ["I said it", "Next", "I said it", "Next"], [extremeStory]);

async function startRecording({ app, page }) {
  await app.openApp({ url: "/games/tell/cake" });
  await app.pressButtons("Record");
  await page.getByText(/^0:(?!00)/).waitFor();
}

defineScene("tell-recording", startRecording);

defineScene("tell-attempt", async ({ app, page }) => {
  await startRecording({ app, page });
  await app.pressButtons("Stop", "I said it");
});

defineScene("tell-microphone-denied", async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.openApp({ url: "/games/tell/cake" });
  await app.getButton("Microphone is off").waitFor();
});

defineScene("tell-microphone-dialog", async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.openApp({ url: "/games/tell/cake" });
  await app.pressButtons("Microphone is off");
});
