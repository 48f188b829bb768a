import type { ReactNode } from "react";
import { Text, type TextProps, useWindowDimensions } from "react-native";
import type { ColorToken } from "@/domain/theme";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/store/theme";
import { BOLD_FONT_FAMILY, REGULAR_FONT_FAMILY } from "./fonts";

const MIN_FONT_SIZE = 17;
/** Bounds the system font scale, which multiplies the app's own text size setting. */
export const MAX_FONT_SIZE_MULTIPLIER = 1.6;

const TEXT_VARIANTS = {
  title: { fontSize: 34, lineHeightRatio: 1.2, fontFamily: BOLD_FONT_FAMILY },
  heading: { fontSize: 26, lineHeightRatio: 1.25, fontFamily: BOLD_FONT_FAMILY },
  subheading: { fontSize: 21, lineHeightRatio: 1.3, fontFamily: BOLD_FONT_FAMILY },
  label: { fontSize: 18, lineHeightRatio: 1.3, fontFamily: BOLD_FONT_FAMILY },
  smallLabel: { fontSize: 17, lineHeightRatio: 1.3, fontFamily: BOLD_FONT_FAMILY },
  body: { fontSize: 20, lineHeightRatio: 1.35, fontFamily: REGULAR_FONT_FAMILY },
  detail: { fontSize: 17, lineHeightRatio: 1.35, fontFamily: REGULAR_FONT_FAMILY },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function useTextStyle(variant: TextVariant): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { fontFamily, fontSize: baseFontSize, lineHeightRatio } = TEXT_VARIANTS[variant];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(baseFontSize * useTextScale()));
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

/** Returns the factor by which the system's font size setting scales the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SIZE_MULTIPLIER);
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({ variant = "body", color = "foreground", style, ...textProps }: AppTextProps): ReactNode {
  const textStyle = useTextStyle(variant);
  const { colors } = useTheme();
  // iOS does not shrink a fixed line height, so text that has one may never fit.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : textStyle.lineHeight;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[textStyle, { color: colors[color], lineHeight }, style]}
      {...textProps}
    />
  );
}
