import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-glyphs";
import { mergeClassNames } from "@/utils/merge-class-names";

export type TileTone = "primary" | "correct" | "destructive" | "warning" | "neutral";

const getBadgeClassName = cva("max-w-full flex-row items-center rounded-full", {
  variants: {
    tone: {
      primary: "bg-primary",
      correct: "bg-correct",
      destructive: "bg-destructive",
      warning: "bg-warning",
      neutral: "bg-muted",
    },
    isCompact: { true: "gap-0.5 pr-1.5 pl-0.75", false: "gap-1 py-0.75 pr-2.5 pl-1.5" },
  },
});

export interface TileBadgeProps {
  icon: IconName;
  label: string;
  tone: TileTone;
}

interface BadgeSizeProps {
  /** A compact badge is smaller and extends over the tile's outline, so that it hides less of a small picture. */
  isCompact: boolean;
}

/** An icon and a word in the bottom right corner of a picture. The tile's accessible name or state repeats the word. */
export function TileBadge({ icon, label, tone, isCompact }: TileBadgeProps & BadgeSizeProps): ReactNode {
  return (
    <View
      aria-hidden
      className={mergeClassNames("absolute items-end", isCompact ? "-right-1 -bottom-1 -left-2" : "inset-x-1 bottom-1")}
    >
      <View className={getBadgeClassName({ tone, isCompact })}>
        <Icon name={icon} size={isCompact ? 16 : 18} color="on-accent" />
        <AppText
          variant={isCompact ? "smallLabel" : "label"}
          color="on-accent"
          className="shrink"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}
