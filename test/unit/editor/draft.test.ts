import { sortByCaptureTime } from "@/domain/capture-order";
import { createEmptyDraft, describeSaveRequirement, moveItem } from "@/domain/draft";
import { buildItem } from "@/test/support/stories";

function buildDraft(title, itemCount) {
  const items = Array.from({ length: itemCount }, (_item, index) => buildItem({ id: `item-${index}` }));
  return { ...createEmptyDraft("story"), title, items };
}

describe("describeSaveRequirement", () => {
  test.each([
    ["", 0, "To save, add a title and 2 pictures."],
    ["", 1, "To save, add a title and 1 more picture."],
    [" \u00A0", 2, "To save, add a title."],
    ["Lunch", 0, "To save, add 2 pictures."],
    ["Lunch", 2, null],
  ])("for title %j and %i items returns %j", (title, itemCount, expectedText) => {
    expect(describeSaveRequirement(buildDraft(title, itemCount))).toBe(expectedText);
  });
});

describe("moveItem", () => {
  test.each([
    ["the first item up", "item-0", -1],
    ["the last item down", "item-2", 1],
    ["an unknown item", "unknown", 1],
  ] as const)("does not move %s", (_name, itemId, offset) => {
    const draft = buildDraft("Lunch", 3);

    expect(moveItem(draft, itemId, offset)).toBe(draft);
  });
});

describe("sortByCaptureTime", () => {
  const newYear = { name: "new year", capturedAt: "2027:01:01 00:00:05" };
  const newYearsEve = { name: "eve", capturedAt: "2026:12:31 23:59:00" };

  test("sorts oldest first", () => {
    expect(sortByCaptureTime([newYear, newYearsEve])).toEqual([newYearsEve, newYear]);
  });

  test("keeps the selection order of photos from the same second", () => {
    const burstPhoto = { ...newYear, name: "burst" };

    expect(sortByCaptureTime([newYear, burstPhoto, newYearsEve])).toEqual([newYearsEve, newYear, burstPhoto]);
  });

  test.each([null, "", "0000:00:00 00:00:00", "    :  :     :  :  "])(
    "keeps the selection order when one time is %j",
    (capturedAt) => {
      const images = [newYear, newYearsEve, { name: "scan", capturedAt }];

      expect(sortByCaptureTime(images)).toEqual(images);
    },
  );
});
