import fc from "fast-check";
import { computeGridLayout } from "@/domain/games/grid-layout";
import { computeOrderLayout } from "@/domain/games/order-layout";
import { PROPERTY_PARAMETERS } from "./arbitraries";

const PHONE_CONSTRAINTS = { width: 358, height: 450, minTileWidth: 82, captionHeight: 0 };

const constraintsArbitrary = fc.record({
  tileCount: fc.integer({ min: 2, max: 22 }),
  width: fc.integer({ min: 230, max: 1000 }),
  height: fc.integer({ min: 150, max: 1000 }),
  minTileWidth: fc.integer({ min: 80, max: 200 }),
  captionHeight: fc.constantFrom(0, 51, 90),
});

function assertForAnyConstraints(assertConstraints) {
  fc.assert(fc.property(constraintsArbitrary, assertConstraints), PROPERTY_PARAMETERS);
}

test("a grid is never wider than its space", () => {
  assertForAnyConstraints((constraints) => {
    expect(computeGridLayout(constraints).gridWidth).toBeLessThanOrEqual(constraints.width);
  });
});

test("a grid scrolls rather than shrink its tiles below the minimum width", () => {
  assertForAnyConstraints((constraints) => {
    expect(computeGridLayout(constraints).tileWidth).toBeGreaterThanOrEqual(constraints.minTileWidth);
  });
});

test("nine pictures form three columns on a phone", () => {
  expect(computeGridLayout({ ...PHONE_CONSTRAINTS, tileCount: 9 })).toMatchObject({ columnCount: 3, tileWidth: 112 });
});

test("the slots and a tray that does not scroll fit the height together", () => {
  assertForAnyConstraints((constraints) => {
    const { slotLayout, trayLayout, isTrayScrollable } = computeOrderLayout(constraints, constraints.tileCount);
    fc.pre(!isTrayScrollable);

    expect(slotLayout.gridHeight + trayLayout.gridHeight).toBeLessThanOrEqual(constraints.height);
  });
});

test("the slots grow when the tray has fewer pictures", () => {
  const getSlotWidth = (trayTileCount) =>
    computeOrderLayout({ ...PHONE_CONSTRAINTS, tileCount: 7 }, trayTileCount).slotLayout.tileWidth;

  expect(getSlotWidth(2)).toBeGreaterThan(getSlotWidth(7));
});

test("the slots give up their captions where less than two rows would be in view", () => {
  const constraints = { tileCount: 20, width: 288, height: 300, minTileWidth: 117, captionHeight: 53 };

  expect(computeOrderLayout(constraints, 20)).toMatchObject({
    slotLayout: { captionHeight: 0 },
    trayLayout: { captionHeight: 53 },
  });
});

test("four pictures form two columns in both the slots and the tray of a tablet", () => {
  expect(computeOrderLayout({ ...PHONE_CONSTRAINTS, tileCount: 4, width: 788, height: 835 }, 4)).toMatchObject({
    slotLayout: { columnCount: 2 },
    trayLayout: { columnCount: 2 },
  });
});

test("a scrolling tray's pictures are at least as large as the empty slots on a 360 dp phone", () => {
  const { slotLayout, trayLayout } = computeOrderLayout(
    { ...PHONE_CONSTRAINTS, tileCount: 7, width: 328, height: 400 },
    7,
  );

  expect(trayLayout.tileWidth).toBeGreaterThanOrEqual(slotLayout.tileWidth);
});
