import fs from "node:fs";
import path from "node:path";
import { PRINT_FONT_FAMILY, PRINT_FONTS_ASSET_NAME } from "@/domain/print/print-fonts";
import { GENERATED_ASSET_DIRECTORY } from "@/scripts/project-paths";

const OUTPUT_PATH = path.join(GENERATED_ASSET_DIRECTORY, PRINT_FONTS_ASSET_NAME);

function createFontFaceRule(fontWeight: number, variantName: string): string {
  const fontPath = require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${variantName}/AtkinsonHyperlegibleNext_${variantName}.ttf`,
  );
  const dataUri = `data:font/ttf;base64,${fs.readFileSync(fontPath, "base64")}`;
  // expo-print does not wait for fonts. Without font-display, text whose font is still loading is invisible.
  return `@font-face {
    font-family: "${PRINT_FONT_FAMILY}"; font-weight: ${fontWeight}; font-display: swap; src: url(${dataUri});
  }\n`;
}

/** Writes the style sheet that embeds the app's typeface in a printed story. Leaves an up-to-date file untouched. */
export function buildPrintFonts(): void {
  const styleSheet = createFontFaceRule(400, "400Regular") + createFontFaceRule(700, "700Bold");
  if (!fs.existsSync(OUTPUT_PATH) || fs.readFileSync(OUTPUT_PATH, "utf8") !== styleSheet) {
    fs.mkdirSync(GENERATED_ASSET_DIRECTORY, { recursive: true });
    fs.writeFileSync(OUTPUT_PATH, styleSheet);
  }
}
