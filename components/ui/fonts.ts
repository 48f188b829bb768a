import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { MaterialSymbols_500Medium_Filled } from "@expo-google-fonts/material-symbols/500Medium_Filled";

export const REGULAR_FONT_FAMILY = "AtkinsonHyperlegibleNext-Regular";
export const BOLD_FONT_FAMILY = "AtkinsonHyperlegibleNext-Bold";
export const ICON_FONT = { name: "MaterialSymbols-MediumFilled", font: MaterialSymbols_500Medium_Filled };

export const FONT_SOURCES = {
  [REGULAR_FONT_FAMILY]: AtkinsonHyperlegibleNext_400Regular,
  [BOLD_FONT_FAMILY]: AtkinsonHyperlegibleNext_700Bold,
  [ICON_FONT.name]: ICON_FONT.font,
};
