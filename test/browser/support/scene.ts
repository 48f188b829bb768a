import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { test } from "./fixtures";

/** Runs in the page. Lists controls under 48 dp, and content that is cut off at the side of the screen. */
function listLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const controlSelector =
    "button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]";
  const isShown = (element) => element.checkVisibility() && element.closest("[aria-hidden=true]") === null;
  const getName = (element) => element.getAttribute("aria-label") ?? element.textContent;
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (["auto", "scroll"].includes(getComputedStyle(element).overflowX) || isInHorizontalScroller(element.parentElement));
  const faults = [];

  for (const element of [...document.querySelectorAll(`${controlSelector}, [dir=auto], img`)].filter(isShown)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (element.matches(controlSelector) && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`"${getName(element)}" is ${width}×${height}`);
    }
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
      faults.push(`"${getName(element)}" spans x = ${left} to ${right}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) {
    faults.push(`The page is ${document.documentElement.scrollWidth} wide`);
  }
  return faults;
}

/** Runs in the page. A browser shows a string outside a Text component, but on a phone it is an error. */
function listBareStrings() {
  const views = [...document.querySelectorAll("#root div:not([dir])")];
  const textNodes = views.flatMap((view) => [...view.childNodes]).filter((node) => node.nodeType === Node.TEXT_NODE);
  return textNodes.map((node) => node.textContent);
}

/** Runs in the page. Resolves when the fonts are loaded and no element has changed for 300 ms, or after 2 s. */
async function waitUntilStable() {
  await document.fonts.ready;
  await new Promise((resolve) => {
    let timeout = setTimeout(resolve, 300);
    setTimeout(resolve, 2000);
    new MutationObserver(() => {
      clearTimeout(timeout);
      timeout = setTimeout(resolve, 300);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  });
}

/**
 * Declares one screen state. `arrangeScene({ app, page, context })` brings it on screen. `npm test` audits each scene,
 * and `npm run screenshots:capture` audits and captures it in four configurations. axe-core skips the element that
 * `axeExcludedSelector` matches.
 */
export function defineScene(name, arrangeScene, { axeExcludedSelector = null } = {}) {
  test(`${name} is accessible and fits the screen`, async ({ app, page, context, screenshotDirectory }) => {
    await arrangeScene({ app, page, context });
    await page.evaluate(waitUntilStable);
    if (screenshotDirectory !== null) {
      await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
    }

    const axeBuilder = new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]);
    if (axeExcludedSelector !== null) {
      axeBuilder.exclude(axeExcludedSelector);
    }
    const { violations } = await axeBuilder.analyze();
    expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(" ")}`)).toEqual([]);
    expect.soft(await page.evaluate(listBareStrings)).toEqual([]);
    expect(await page.evaluate(listLayoutFaults)).toEqual([]);
  });
}
