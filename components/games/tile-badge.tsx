import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-glyphs";
import { mergeClassNames } from "@/utils/merge-class-names";

export type TileTone = "primary" | "correct" | "destructive" | "warning" | "neutral";

const getBadgeClassName = cva("max-w-full flex-row items-center rounded-full p-0.75", {
  variants: {
    tone: {
      primary: "bg-primary",
      correct: "bg-correct",
      destructive: "bg-destructive",
      warning: "bg-warning",
      neutral: "bg-muted",
    },
  },
});

export interface TileBadgeProps {
  icon: IconName;
  label: string;
  tone: TileTone;
}

interface BadgePlacementProps {
  /** Whether the badge extends over the tile's outline, where it hides less of a small picture. */
  overlapsOutline: boolean;
  isIconOnly: boolean;
}

/** An icon and a word in the bottom right corner of a picture. The tile's accessible name repeats the word. */
export function TileBadge({
  icon,
  label,
  tone,
  overlapsOutline,
  isIconOnly,
}: TileBadgeProps & BadgePlacementProps): ReactNode {
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        "absolute items-end",
        overlapsOutline ? "-right-1 -bottom-1 -left-1.5" : "inset-x-1 bottom-1",
      )}
    >
      <View className={getBadgeClassName({ tone })}>
        <Icon name={icon} size={18} color="on-accent" />
        {!isIconOnly && (
          <AppText
            variant="label"
            color="on-accent"
            className="shrink pr-1 pl-0.5"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}
