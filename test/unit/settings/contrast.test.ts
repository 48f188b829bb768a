import { blendColors, getContrastRatio, getLuminance, isReadable } from "@/domain/contrast";

test.each([
  ["#000000", 0],
  ["#FFFFFF", 1],
  ["#FF0000", 0.2126],
  ["#00ff00", 0.7152],
  ["#0000FF", 0.0722],
  ["#808080", 0.2159],
  ["#0A0A0A", 0.003],
])("gives %s the relative luminance %d", (color, expectedLuminance) => {
  expect(getLuminance(color)).toBeCloseTo(expectedLuminance, 4);
});

test.each([
  ["#000000", "#FFFFFF", 21],
  ["#FFFFFF", "#000000", 21],
  ["#0000FF", "#FFFFFF", 8.59],
  ["#2F5BD7", "#2F5BD7", 1],
])("gives %s on %s the contrast ratio %d", (firstColor, secondColor, expectedRatio) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio, 2);
});

test("accepts the lightest grey that reaches 4.5:1 on white", () => {
  expect(isReadable("#767676", "#FFFFFF")).toBe(true);
});

test("does not round 4.48:1 up to the minimum", () => {
  expect(isReadable("#777777", "#FFFFFF")).toBe(false);
});

test.each([
  [0, "#000A00"],
  [0.5, "#808580"],
  [1, "#FFFFFF"],
])("blends white over #000A00 at opacity %d to %s", (opacity, expectedColor) => {
  expect(blendColors("#000A00", "#FFFFFF", opacity)).toBe(expectedColor);
});
