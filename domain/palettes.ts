/** Maps each colour's display name to its hex value. */
export type Palette = Record<string, string>;

export const BACKGROUND_PALETTE = {
  Paper: "#F6F3EE",
  White: "#FFFFFF",
  Cream: "#FFF4D6",
  Mint: "#E3F3E8",
  Sky: "#E2EEFB",
  Rose: "#FBE7E9",
  Grey: "#E4E4E8",
  Slate: "#2B303A",
  Navy: "#0F1E3D",
  Black: "#000000",
} satisfies Palette;

export const TEXT_PALETTE = {
  Black: "#1B1B1F",
  Navy: "#12295C",
  Brown: "#4A2C17",
  Green: "#14452F",
  Plum: "#4A1D4F",
  Red: "#8A1C1C",
  Grey: "#55555C",
  White: "#FFFFFF",
  Cream: "#FFF1C9",
  Yellow: "#FFE14D",
} satisfies Palette;

export const FRAME_PALETTE = {
  Blue: "#2F5BD7",
  Teal: "#0E7C86",
  Green: "#2E7D32",
  Yellow: "#F2C200",
  Orange: "#E8710A",
  Red: "#C62828",
  Purple: "#7B3FB5",
  Brown: "#795548",
  Black: "#1B1B1F",
  White: "#FFFFFF",
} satisfies Palette;
