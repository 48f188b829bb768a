import { historySchema } from "@/domain/history";
import { encodeRecord } from "@/services/record-codec";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { defineScene } from "@/test/browser/support/scene";
import { buildHistoryEntry } from "@/test/support/practice-stories";

const HISTORY_URL = "/games/history";

function openFilledHistory({ app }) {
  const entries = [
    { storyId: "cake", activityId: "order", aloneCount: 7, helpedCount: 0 },
    { storyId: "cake", activityId: "name", aloneCount: 9, helpedCount: 5 },
    { storyId: "cake", activityId: "tell", aloneCount: 0, helpedCount: 7 },
    { ageInDays: 1, storyId: "extreme", activityId: "listen", aloneCount: 112, helpedCount: 108 },
    { ageInDays: 4, storyId: "noodles", activityId: "intruder", aloneCount: 2, helpedCount: 1 },
  ].map((entry) => buildHistoryEntry(entry));
  const records = { history: encodeRecord(historySchema, { entries }) };
  return app.openApp({ url: HISTORY_URL, stories: [buildExtremeStory()], records });
}

defineScene("history-empty", ({ app }) => app.openApp({ url: HISTORY_URL }));

defineScene("history-unreadable", ({ app }) => app.openApp({ url: HISTORY_URL, records: { history: "{" } }));

defineScene("history-days", openFilledHistory);

defineScene("history-explanation", async ({ app, page }) => {
  await openFilledHistory({ app });
  await page.getByText("Baking a cake").last().waitFor();
  await page.getByText("The app does not judge speech").scrollIntoViewIfNeeded();
});

defineScene("history-clear-dialog", async ({ app }) => {
  await openFilledHistory({ app });
  await app.pressButtons("Clear");
});
