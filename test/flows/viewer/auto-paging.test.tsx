import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, getButton, pressButtons } from "@/test/support/render-app";
import { buildRecording } from "@/test/support/stories";
import { finishSound, getPositionText, renderViewer } from "@/test/support/viewer";

const INTERVAL_MS = 5000;
const RECORDED_ITEMS = [buildRecording(), {}, {}];

function renderAutoPaging({ settings = {}, ...storyOptions } = {}) {
  return renderViewer({ settings: { autoPage: true, autoPageSeconds: 5, ...settings }, ...storyOptions });
}

function fireTouchEvent(eventName, touches = []) {
  fireEvent(screen.getByText("Step 1"), eventName, { nativeEvent: { touches } });
}

/** Asserts that the page turns after `delayMs`, within 300 ms. */
async function expectPageTurn(delayMs, expectedText) {
  await advanceTime(delayMs - 300);
  expect(getPositionText()).not.toBe(expectedText);
  await advanceTime(600);
  expect(getPositionText()).toBe(expectedText);
}

describe("acceptance check 10: auto-paging", () => {
  test("advances every 5 s", async () => {
    await renderAutoPaging();

    await expectPageTurn(INTERVAL_MS, "2 of 3");
    await expectPageTurn(INTERVAL_MS, "3 of 3");
  });

  test("stops on the last picture", async () => {
    await renderAutoPaging();

    for (let intervalIndex = 0; intervalIndex < 4; intervalIndex += 1) {
      await advanceTime(INTERVAL_MS);
    }

    expect(getPositionText()).toBe("3 of 3");
  });
});

test("does not advance or offer Pause under default settings", async () => {
  await renderViewer();

  await advanceTime(30_000);

  expect(getPositionText()).toBe("1 of 3");
  expect(screen.queryByText("Pause")).not.toBeOnTheScreen();
});

test("gives a picture that the user turned to a full interval", async () => {
  const { user } = await renderAutoPaging();
  await advanceTime(4000);

  await pressButtons(user, "Next");

  await expectPageTurn(INTERVAL_MS, "3 of 3");
});

describe("with a sound", () => {
  test.each(["finished", "interrupted"])("waits beyond the interval until the recording is %s", async (event) => {
    const { user, platform } = await renderAutoPaging({ items: RECORDED_ITEMS });
    await pressButtons(user, "Listen");
    await advanceTime(20_000);

    await finishSound(platform.audioPlayer, event);

    await expectPageTurn(400, "2 of 3");
  });

  test("keeps the interval when the recording ends earlier", async () => {
    const { user, platform } = await renderAutoPaging({ items: RECORDED_ITEMS });
    await pressButtons(user, "Listen");
    await advanceTime(2000);

    await finishSound(platform.audioPlayer);

    await expectPageTurn(3000, "2 of 3");
  });

  test("tells the whole story without a tap when each page turn speaks", async () => {
    const { platform } = await renderAutoPaging({ itemCount: 2, settings: { speakOnPageTurn: true } });

    await finishSound(platform.speechSynthesizer);
    await advanceTime(INTERVAL_MS);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Step 1", "Step 2"]);
  });
});

describe("field report: auto-paging never hangs", () => {
  test.each([
    ["reports an error", "fail"],
    ["never starts", "hang"],
    ["never ends", "start"],
  ])("advances when speech %s", async (_description, behavior) => {
    const { user, platform } = await renderAutoPaging();
    platform.speechSynthesizer.behavior = behavior;

    await pressButtons(user, "Listen");

    expect(await screen.findByText("2 of 3", {}, { timeout: 15_000, interval: 1000 })).toBeOnTheScreen();
  });

  test("advances when the system cancels a scroll without reporting its end", async () => {
    await renderAutoPaging();

    fireTouchEvent("scrollBeginDrag");

    expect(await screen.findByText("2 of 3", {}, { timeout: 40_000, interval: 2000 })).toBeOnTheScreen();
  });
});

describe("pausing", () => {
  test.each([
    ["touchStart", "touchEnd"],
    ["touchStart", "touchCancel"],
    ["scrollBeginDrag", "scrollEndDrag"],
  ])("suspends the interval from %s to %s", async (startEventName, endEventName) => {
    await renderAutoPaging();
    await advanceTime(2000);

    fireTouchEvent(startEventName);
    await advanceTime(10_000);
    fireTouchEvent(endEventName);

    await expectPageTurn(3000, "2 of 3");
  });

  test("stays suspended while a second finger is down", async () => {
    await renderAutoPaging();

    fireTouchEvent("touchStart");
    fireTouchEvent("touchEnd", [{ identifier: 2 }]);
    await advanceTime(10_000);

    expect(getPositionText()).toBe("1 of 3");
  });

  test.each([
    ["Pause", "Resume"],
    ["Talk", "Close"],
    ["Show all", "Show one"],
  ])("stops at %s and starts a full interval at %s", async (stopName, startName) => {
    const { user } = await renderAutoPaging();
    await advanceTime(2000);

    await pressButtons(user, stopName);
    await advanceTime(20_000);
    await pressButtons(user, startName);

    await expectPageTurn(INTERVAL_MS, "2 of 3");
  });

  test("stays paused after a double tap on Pause", async () => {
    const { user } = await renderAutoPaging();

    await pressButtons(user, "Pause");
    await user.press(getButton("Resume"));
    await advanceTime(20_000);

    expect(getPositionText()).toBe("1 of 3");
  });

  test("stops while the app is in the background", async () => {
    const { platform } = await renderAutoPaging();

    act(() => platform.appLifecycle.setActive(false));
    await advanceTime(20_000);
    act(() => platform.appLifecycle.setActive(true));

    await expectPageTurn(INTERVAL_MS, "2 of 3");
  });

  test("stops while another screen covers the viewer", async () => {
    const { user, story } = await renderAutoPaging();

    act(() => router.push(`/print/${story.id}`));
    await advanceTime(20_000);
    await pressButtons(user, "Back");

    await expectPageTurn(INTERVAL_MS, "2 of 3");
  });

  test("speaks no further picture after the user leaves", async () => {
    const { user, platform } = await renderAutoPaging({ settings: { speakOnPageTurn: true } });

    await pressButtons(user, "Back");
    await advanceTime(20_000);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Step 1"]);
  });
});

describe("the wake lock", () => {
  test("is held until the last picture", async () => {
    const { platform } = await renderAutoPaging({ itemCount: 2 });
    expect(platform.wakeLock.lockCount).toBe(1);

    await advanceTime(INTERVAL_MS);

    expect(platform.wakeLock.lockCount).toBe(0);
  });

  test.each(["Pause", "Back"])("is released by %s", async (name) => {
    const { user, platform } = await renderAutoPaging();

    await pressButtons(user, name);

    expect(platform.wakeLock.lockCount).toBe(0);
  });

  test("is held while a recording plays", async () => {
    const { user, platform } = await renderViewer({ items: RECORDED_ITEMS });

    await pressButtons(user, "Listen");

    expect(platform.wakeLock.lockCount).toBe(1);
  });
});
