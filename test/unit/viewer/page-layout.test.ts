import { getPageLayout, PICTURE_GAP, SCROLL_BUTTON_AREA_HEIGHT } from "@/domain/viewer/page-layout";

test("gives the picture the height that a short caption leaves, without scrolling", () => {
  const layout = getPageLayout({ pageHeight: 500, captionHeight: 84, lineHeight: 42 });

  expect(layout).toEqual({ maxPictureHeight: 400, scrollStep: null });
});

describe.each([
  { pageHeight: 220, lineHeight: 63 },
  { pageHeight: 284, lineHeight: 63 },
  { pageHeight: 500, lineHeight: 42 },
])("a 15-line caption on a page of $pageHeight dp", ({ pageHeight, lineHeight }) => {
  const { maxPictureHeight, scrollStep } = getPageLayout({ pageHeight, lineHeight, captionHeight: 15 * lineHeight });
  const viewportHeight = pageHeight - SCROLL_BUTTON_AREA_HEIGHT;

  test("leaves the picture at least a third of the page", () => {
    expect(maxPictureHeight).toBeGreaterThan(pageHeight / 3);
  });

  test("is cut only between lines", () => {
    const visibleTextHeight = viewportHeight - maxPictureHeight - 2 * PICTURE_GAP;

    expect([visibleTextHeight % lineHeight, scrollStep % lineHeight]).toEqual([0, 0]);
  });

  test("scrolls without skipping a line", () => {
    expect(scrollStep).toBeGreaterThan(0);
    expect(scrollStep).toBeLessThan(viewportHeight);
  });
});
