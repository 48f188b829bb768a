import { expect } from "@playwright/test";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { test } from "@/test/browser/support/fixtures";
import { buildRecording, buildStory } from "@/test/support/stories";

function openStory(app, story = buildStory(), settings = {}) {
  return app.openApp({ url: `/story/${story.id}`, stories: [story], settings });
}

async function getCenterPoint(locator) {
  // Hovering over a page that is still sliding in would scroll the pager.
  await expect(locator).toBeInViewport({ ratio: 1 });
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, locator, distanceX) {
  const { x, y } = await getCenterPoint(locator);
  await page.mouse.down();
  await page.mouse.move(x + distanceX, y, { steps: 10 });
  await page.mouse.up();
}

async function dragFinger(page, locator, distanceX) {
  const { x, y } = await getCenterPoint(locator);
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let step = 1; step <= 10; step += 1) {
    const touchPoints = [{ x: x + (distanceX * step) / 10, y }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

for (const [pointerName, dragPointer] of Object.entries({ mouse: dragMouse, finger: dragFinger })) {
  test.describe(`a swipe with a ${pointerName}`, () => {
    test.use({ hasTouch: pointerName === "finger" });

    test("turns the page in each direction and is never a tap", async ({ app, page }) => {
      await openStory(app);

      await dragPointer(page, app.getButton("Picture 1"), 150);
      await dragPointer(page, app.getButton("Picture 1"), -150);
      await dragPointer(page, page.getByText("Step 2"), -150);
      await dragPointer(page, app.getButton("Picture 3"), 150);

      await expect(app.getButton("Picture 2")).toBeInViewport({ ratio: 1 });
      expect(await app.listSpokenTexts()).toEqual([]);
    });
  });
}

test("plays a picture when an unsteady tap moves a little", async ({ app, page }) => {
  await openStory(app);

  await dragMouse(page, app.getButton("Picture 1"), -12);

  await expect.poll(app.listSpokenTexts).toEqual(["Step 1"]);
});

test("restarts a real recording and plays it to its end", async ({ app, page }) => {
  await openStory(app, buildStory({ items: [buildRecording(6000), {}] }));
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.audioElements = [];
    HTMLMediaElement.prototype.play = function () {
      window.audioElements.push(this);
      return play.call(this);
    };
  });

  await app.getButton("Picture 1").dblclick({ delay: 200 });

  await expect(page.getByText("Playing")).toBeVisible();
  await expect(page.getByText("Playing")).toBeHidden();
  expect(await page.evaluate(() => window.audioElements.map(({ ended }) => ended))).toEqual([false, true]);
});

test("shows no blank in any frame of a double tap on Next", async ({ app, page }) => {
  await openStory(app, buildStory({ itemCount: 8 }));
  await page.waitForFunction(() => {
    const images = [...document.querySelectorAll("[data-testid=picture-frame] img")];
    return (
      images.filter((image) => image.naturalWidth > 0 && image.checkVisibility({ opacityProperty: true })).length === 3
    );
  });
  await page.evaluate(() => {
    window.frameResults = [];
    function sampleFrame() {
      const images = [...document.querySelectorAll("[data-testid=picture-frame]")]
        .filter((frame) => frame.getBoundingClientRect().right > 0 && frame.getBoundingClientRect().left < innerWidth)
        .map((frame) => frame.querySelector("img"));
      const isDrawn = (image) => image?.naturalWidth > 0 && image.checkVisibility({ opacityProperty: true });
      window.frameResults.push(images.length > 0 && images.every(isDrawn) ? "drawn" : "blank");
      requestAnimationFrame(sampleFrame);
    }
    sampleFrame();
  });

  await app.getButton("Next").dblclick();
  await expect(app.getButton("Picture 3")).toBeInViewport({ ratio: 1 });

  expect(await page.evaluate(() => [...new Set(window.frameResults)])).toEqual(["drawn"]);
});

test("pulses the frame without movement under reduced motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openStory(app, buildStory({ items: [{}, {}] }));
  await app
    .getButton("Picture 1")
    .getByTestId("frame-pulse")
    .evaluate((outline) => {
      window.pulseTransforms = new Set();
      new MutationObserver(() => {
        if (Number(outline.style.opacity) > 0) {
          window.pulseTransforms.add(outline.parentElement.style.transform);
        }
      }).observe(outline, { attributes: true });
    });

  await app.pressButtons("Listen");

  await expect.poll(() => page.evaluate(() => [...window.pulseTransforms])).toEqual(["scale(1)"]);
});

test("draws the picture larger for each picture size", async ({ app }) => {
  const widths = {};
  for (const pictureSize of ["S", "M", "L"]) {
    await openStory(app, buildStory(), { pictureSize });
    widths[pictureSize] = (await app.getButton("Picture 1").boundingBox()).width;
  }

  expect(widths).toEqual({ S: 215, M: 286, L: 358 });
});

test("opens Show all at the current picture", async ({ app }) => {
  await openStory(app, buildStory({ itemCount: 12 }));

  await app.pressButtons(...Array(7).fill("Next"), "Show all");

  await expect(app.getButton("Picture 8: Step 8")).toBeInViewport({ ratio: 1 });
});

test("reaches the end of a 200-character XL caption at 320×568 without a drag", async ({ app, page }) => {
  const story = buildExtremeStory();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openStory(app, story, { fontSize: "XL" });
  const caption = page.getByText(story.items[0].caption);
  const buttonBox = await app.getButton("Read more").boundingBox();

  while ((await caption.evaluate((element) => element.getBoundingClientRect().bottom)) > buttonBox.y) {
    await app.pressButtons("Read more");
  }

  await expect(app.getButton("Show picture")).toBeVisible();
});
