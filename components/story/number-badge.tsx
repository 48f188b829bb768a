import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";

/** A picture's 1-based number, in the top left corner of its StoryImage. */
export function NumberBadge({ number }: { number: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute top-1.5 left-1.5 min-h-8 min-w-8 items-center justify-center rounded-full bg-card px-1 shadow-card"
    >
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </View>
  );
}
