import { blendColors, getLuminance, isReadable } from "./contrast";
import { TEXT_PALETTE } from "./palettes";

const LIGHT_COLORS = {
  muted: "#57534C",
  outline: "#7D786F",
  primary: "#1E46B4",
  "primary-tint": "#DFE6F8",
  correct: "#17693A",
  "correct-tint": "#DDF1E3",
  destructive: "#B3261E",
  "destructive-tint": "#FBE4E1",
  warning: "#6B4A00",
  "warning-tint": "#FDEBB8",
  purple: "#5B2487",
  "purple-tint": "#EDDDFA",
  teal: "#0B6068",
  "teal-tint": "#D7F3F6",
  pink: "#8A1541",
  "pink-tint": "#FADCE7",
  /** Text and icons on a primary, correct or destructive fill. */
  "on-accent": "#FFFFFF",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  muted: "#C4C4CB",
  outline: "#97979F",
  primary: "#A8C1FF",
  "primary-tint": "#1B2542",
  correct: "#7FD9A0",
  "correct-tint": "#12301E",
  destructive: "#FFB0A8",
  "destructive-tint": "#431714",
  warning: "#FFD875",
  "warning-tint": "#3D2F08",
  purple: "#D9B5FA",
  "purple-tint": "#311C45",
  teal: "#86DDE6",
  "teal-tint": "#0E3136",
  pink: "#FAB1CB",
  "pink-tint": "#421627",
  "on-accent": "#0B1533",
};

/** Each name is also a Tailwind colour, declared in globals.css: `bg-card`, `border-outline`. */
export type ColorToken = keyof typeof LIGHT_COLORS | "background" | "card" | "surface" | "border" | "foreground";

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
}

/** Derives the interface colours from the user's two. Interface text uses `textColor` only where it is readable. */
export function createTheme(backgroundColor: string, textColor: string): Theme {
  const isDark = getLuminance(backgroundColor) < 0.18;
  const fixedColors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const card = isDark ? blendColors(backgroundColor, "#FFFFFF", 0.1) : "#FFFFFF";
  const surface = isDark ? blendColors(backgroundColor, "#FFFFFF", 0.15) : blendColors(backgroundColor, "#5A4A32", 0.1);
  const border = blendColors(backgroundColor, fixedColors.outline, isDark ? 0.45 : 0.25);
  const textBackgrounds = [backgroundColor, card, surface, fixedColors["primary-tint"], fixedColors["warning-tint"]];
  const defaultForeground = isDark ? TEXT_PALETTE.White : TEXT_PALETTE.Black;
  const foreground = textBackgrounds.every((color) => isReadable(textColor, color)) ? textColor : defaultForeground;
  return { isDark, colors: { ...fixedColors, background: backgroundColor, card, surface, border, foreground } };
}
