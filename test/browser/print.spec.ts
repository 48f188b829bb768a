import { expect } from "@playwright/test";
import { buildExtremeStory } from "@/test/browser/support/extreme-stories";
import { test } from "@/test/browser/support/fixtures";
import { buildStory } from "@/test/support/stories";

/** The paper sizes without the 12 mm margins. */
const PRINTABLE_AREAS = { A4: { width: "186mm", height: "273mm" }, Letter: { width: "191.9mm", height: "255.4mm" } };

/** Prints `story` in the preview, and returns a new page that holds the document that the print dialog received. */
async function printStory({ app, page, context }, story, layoutName) {
  await page.addInitScript(() => {
    window.print = () => void (window.parent.printedHtml = window.frameElement.srcdoc);
  });
  await app.openApp({ url: `/print/${story.id}`, stories: [story] });
  await page.getByRole("radio", { name: layoutName }).click();
  await app.pressButtons("Print");
  const htmlHandle = await page.waitForFunction(() => window.printedHtml);
  const documentPage = await context.newPage();
  await documentPage.setContent(await htmlHandle.jsonValue());
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

async function countPdfPages(documentPage, format) {
  const pdf = await documentPage.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
  return pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
}

/** Runs in the page. Page breaks cannot be measured, so it lays the pages out as columns, which break by the same rules. */
function listBrokenFigures({ width, height }) {
  Object.assign(document.body.style, { width, height, columnWidth: width, columnFill: "auto" });
  return [...document.querySelectorAll("figure")]
    .filter((figure) => {
      const isSplit = figure.getClientRects().length > 1;
      const isOverflowing = figure.scrollWidth > figure.clientWidth || figure.scrollHeight > figure.clientHeight;
      return isSplit || isOverflowing || figure.querySelector("img").naturalWidth === 0;
    })
    .map((figure) => figure.textContent);
}

function buildLongestStory() {
  const { title, items } = buildExtremeStory();
  return buildStory({ title, items: items.map((item) => ({ ...item, caption: items[0].caption })) });
}

for (const layoutName of ["Story sheet", "Cut-out cards"]) {
  test(`${layoutName}: six pictures and a credit fit one page of A4 and of Letter`, async ({ app, page, context }) => {
    const item = { caption: "We walked up the hill and had a picnic.", targetWord: "picnic", symbolSet: "arasaac" };
    const documentPage = await printStory(
      { app, page, context },
      buildStory({ items: Array(6).fill(item) }),
      layoutName,
    );

    expect([await countPdfPages(documentPage, "A4"), await countPdfPages(documentPage, "Letter")]).toEqual([1, 1]);
  });

  test(`${layoutName}: 20 pictures stay with their 200-character captions`, async ({ app, page, context }) => {
    const documentPage = await printStory({ app, page, context }, buildLongestStory(), layoutName);

    expect([await countPdfPages(documentPage, "A4"), await countPdfPages(documentPage, "Letter")]).toEqual([5, 5]);
    expect(await documentPage.evaluate(listBrokenFigures, PRINTABLE_AREAS.A4)).toEqual([]);
    expect(await documentPage.evaluate(listBrokenFigures, PRINTABLE_AREAS.Letter)).toEqual([]);
  });
}

test("gives every card the same size, whatever its caption", async ({ app, page, context }) => {
  const documentPage = await printStory({ app, page, context }, buildExtremeStory(), "Cut-out cards");
  await documentPage.addStyleTag({ content: `body { width: ${PRINTABLE_AREAS.A4.width} }` });

  const sizes = await documentPage
    .getByRole("figure")
    .evaluateAll((figures) => figures.map((figure) => `${figure.offsetWidth}×${figure.offsetHeight}`));

  expect(sizes).toEqual(Array(20).fill(sizes[0]));
});

test("prints a title and captions with HTML characters as typed", async ({ app, page, context }) => {
  const title = "Tom & Ann's <big> day";
  const captions = ['She said "<b>yes</b>"', "Fish &amp; chips <3"];
  const story = buildStory({ title, items: captions.map((caption) => ({ caption })) });

  const documentPage = await printStory({ app, page, context }, story, "Cut-out cards");

  await expect(documentPage.getByRole("heading")).toHaveText(title);
  await expect(documentPage.getByRole("figure")).toHaveText(captions);
});

test("runs a right-to-left story from the right, and each caption in its own direction", async ({
  app,
  page,
  context,
}) => {
  const items = [{ caption: "הלכנו לים.", targetWord: "לים" }, { caption: "أكلنا السمك." }, { caption: "Goodbye!" }];
  const documentPage = await printStory({ app, page, context }, buildStory({ title: "יום בים", items }), "Story sheet");

  const directions = await documentPage
    .locator("h1, figure:first-child, figcaption")
    .evaluateAll((elements) =>
      elements.map((element) => `${element.localName} ${getComputedStyle(element).direction}`),
    );

  expect(await countPdfPages(documentPage, "A4")).toBe(1);
  expect(directions).toEqual([
    "h1 rtl",
    "figure rtl",
    "figcaption rtl",
    "figcaption rtl",
    "figure rtl",
    "figcaption ltr",
  ]);
});
