import { getOverviewRowLayout } from "@/domain/viewer/overview-layout";
import { buildItem } from "@/test/support/stories";

test.each([
  { captionLength: 20, availableWidth: 324, fontSize: 21, isStacked: false },
  { captionLength: 200, availableWidth: 324, fontSize: 21, isStacked: true },
  { captionLength: 200, availableWidth: 754, fontSize: 21, isStacked: false },
  { captionLength: 20, availableWidth: 254, fontSize: 28, isStacked: true },
])(
  "isStacked is $isStacked for $captionLength characters of size $fontSize in $availableWidth dp",
  ({ captionLength, availableWidth, fontSize, isStacked }) => {
    const item = buildItem({ caption: "a".repeat(captionLength) });

    expect(getOverviewRowLayout(item, { width: availableWidth, height: 700 }, fontSize).isStacked).toBe(isStacked);
  },
);

test("keeps the aspect ratio of a portrait photo", () => {
  const { pictureSize } = getOverviewRowLayout(
    buildItem({ imageWidth: 900, imageHeight: 1600 }),
    { width: 324, height: 700 },
    21,
  );

  expect(pictureSize.width / pictureSize.height).toBeCloseTo(900 / 1600);
});
