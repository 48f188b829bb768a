import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { MAX_FONT_SIZE_MULTIPLIER } from "@/components/ui/app-text";
import { BOLD_FONT_FAMILY, REGULAR_FONT_FAMILY } from "@/components/ui/fonts";
import { splitAtTargetWord } from "@/domain/caption";
import type { Settings } from "@/domain/settings";
import type { ItemContent } from "@/domain/story";
import { useSetting } from "@/store/settings";

type CaptionSize = "full" | "compact";

const CAPTION_FONT_SIZES: Record<CaptionSize, Record<Settings["fontSize"], number>> = {
  full: { S: 22, M: 28, L: 34, XL: 42 },
  compact: { S: 18, M: 21, L: 24, XL: 28 },
};

interface CaptionStyle {
  color: string;
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** Returns the text size and colour that the user chose for captions. */
export function useCaptionStyle(size: CaptionSize = "full"): CaptionStyle {
  const fontSize = CAPTION_FONT_SIZES[size][useSetting("fontSize")];
  return { color: useSetting("textColor"), fontFamily: REGULAR_FONT_FAMILY, fontSize, lineHeight: fontSize * 1.5 };
}

interface CaptionTextProps extends TextProps {
  item: Pick<ItemContent, "caption" | "targetWord">;
  size?: CaptionSize;
}

/** A caption with its target word in bold. */
export function CaptionText({ item, size, style, ...textProps }: CaptionTextProps): ReactNode {
  const captionStyle = useCaptionStyle(size);
  const parts = splitAtTargetWord(item.caption, item.targetWord);

  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER} style={[captionStyle, style]} {...textProps}>
      {parts === null ? (
        item.caption
      ) : (
        <>
          {parts.textBefore}
          <Text style={{ fontFamily: BOLD_FONT_FAMILY }}>{parts.word}</Text>
          {parts.textAfter}
        </>
      )}
    </Text>
  );
}
