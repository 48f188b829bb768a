import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import type { ColorToken } from "@/domain/theme";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/store/theme";
import { ICON_FONT } from "./fonts";
import { ICON_GLYPHS, type IconName } from "./icon-glyphs";

const ICON_WEIGHT = { ios: "semibold", android: ICON_FONT } as const;

interface IconProps {
  name: IconName;
  /** In dp, before the text size setting scales it. */
  size?: number;
  /** "white" is for icons on a photograph. */
  color?: ColorToken | "white";
}

/** Decorative: the word beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = "foreground" }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const boxSize = Math.round(size * useTextScale());
  const { ios, android } = ICON_GLYPHS[name];
  // Android draws a font glyph that the system font scale would enlarge beyond its box.
  const glyphSize = Platform.OS === "android" ? boxSize / fontScale : boxSize;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={glyphSize}
        weight={ICON_WEIGHT}
        tintColor={color === "white" ? color : colors[color]}
        style={{ width: boxSize, height: boxSize, alignItems: "center", justifyContent: "center" }}
      />
    </View>
  );
}
