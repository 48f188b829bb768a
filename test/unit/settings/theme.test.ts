import { getContrastRatio } from "@/domain/contrast";
import { BACKGROUND_PALETTE, TEXT_PALETTE } from "@/domain/palettes";
import { getReadableTextColorName } from "@/domain/setting-changes";
import { createTheme } from "@/domain/theme";

const NEUTRAL_FILLS = ["background", "card", "surface"];
/** Maps each token that colours text or an icon to the fills that it is drawn on. */
const FILLS_BY_TEXT_TOKEN = {
  foreground: [...NEUTRAL_FILLS, "primary-tint", "correct-tint", "destructive-tint", "warning-tint"],
  muted: [...NEUTRAL_FILLS, "primary-tint", "warning-tint"],
  primary: [...NEUTRAL_FILLS, "primary-tint"],
  correct: ["background", "card", "correct-tint"],
  destructive: ["background", "card", "destructive-tint"],
  warning: ["background", "card", "warning-tint"],
  purple: ["purple-tint"],
  teal: ["teal-tint"],
  pink: ["pink-tint"],
  "on-accent": ["primary", "correct", "destructive", "warning"],
};

const THEMES = Object.entries(BACKGROUND_PALETTE).flatMap(([backgroundName, backgroundColor]) =>
  Object.entries(TEXT_PALETTE).map(([textName, textColor]) => ({
    name: `${textName} on ${backgroundName}`,
    ...createTheme(backgroundColor, textColor),
  })),
);

function listThemesBelowRatio(minRatio, firstToken, secondToken) {
  return THEMES.filter(({ colors }) => getContrastRatio(colors[firstToken], colors[secondToken]) < minRatio).map(
    (theme) => theme.name,
  );
}

test("offers 100 pairs of background and text colour", () => {
  expect(THEMES).toHaveLength(100);
});

describe.each(Object.entries(FILLS_BY_TEXT_TOKEN))("%s text", (textToken, fillTokens) => {
  test.each(fillTokens)("reaches 4.5:1 on %s for every pair", (fillToken) => {
    expect(listThemesBelowRatio(4.5, textToken, fillToken)).toEqual([]);
  });
});

test.each(["background", "card"])("outlines of controls reach 3:1 on %s for every pair", (fillToken) => {
  expect(listThemesBelowRatio(3, "outline", fillToken)).toEqual([]);
});

test("uses the chosen text colour for controls where it is readable", () => {
  expect(createTheme(BACKGROUND_PALETTE.Black, TEXT_PALETTE.Yellow).colors.foreground).toBe(TEXT_PALETTE.Yellow);
});

test.each(Object.entries(BACKGROUND_PALETTE))("offers a text colour that reaches 4.5:1 on %s", (_name, color) => {
  expect(getContrastRatio(TEXT_PALETTE[getReadableTextColorName(color)], color)).toBeGreaterThanOrEqual(4.5);
});
