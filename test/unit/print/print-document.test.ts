import { renderPrintDocument } from "@/domain/print/print-document";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import { buildStory } from "@/test/support/stories";

function renderStory({ layout = "sheet", ...storyOptions }) {
  const { title, items } = buildStory(storyOptions);
  const figures = items.map((item) => ({ item, imageDataUri: "data:," }));
  return renderPrintDocument({ title, layout, figures, fontStyleSheet: "" });
}

test("prints the target word in bold and the text around it as typed", () => {
  const html = renderStory({ items: [{ caption: "Fish & chips <3", targetWord: "chips" }] });

  expect(html).toContain("Fish &amp; <b>chips</b> &lt;3");
});

test.each(["sheet", "cards"])("credits each symbol set that the %s layout uses, once", (layout) => {
  const html = renderStory({
    layout,
    items: [{ symbolSet: "arasaac" }, { symbolSet: "arasaac" }, { symbolSet: "sclera" }],
  });

  const creditCounts = ["arasaac", "sclera", "mulberry"].map(
    (id) => html.split(SYMBOL_SETS[id].attribution).length - 1,
  );
  expect(creditCounts).toEqual([1, 1, 0]);
});

test.each([
  [{ author: "Ann <ann@example.org>", license: "CC BY 4.0" }, ">Picture: Ann &lt;ann@example.org&gt;, CC BY 4.0<"],
  [{ author: "", license: "CC0" }, ">Picture: CC0<"],
])("credits an imported picture with %j", (imageCredit, expectedHtml) => {
  expect(renderStory({ items: [{ imageCredit }] })).toContain(expectedHtml);
});

test("prints no credit for the user's own photos", () => {
  expect(renderStory({})).toContain("<footer></footer>");
});

test("keeps typed line breaks and drops empty lines", () => {
  expect(renderStory({ items: [{ caption: "Milk\r\n\r\nEggs\n" }] })).toContain(">Milk\nEggs<");
});

test("joins the lines of a caption that is too tall for a card", () => {
  expect(renderStory({ items: [{ caption: "a\nb\nc\nd\ne" }] })).toContain(">a b c d e<");
});
