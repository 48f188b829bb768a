import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/utils/merge-class-names";

const MAX_LARGE_DOT_COUNT = 9;
/** Twenty small dots and "20 of 20" fit one row of a 320 dp screen. */
const DOT_CLASS_NAMES = {
  large: { row: "gap-2", current: "h-3 w-7.5 bg-primary", other: "size-3 border-2 border-muted" },
  small: { row: "gap-0.75", current: "h-2.5 w-4 bg-primary", other: "size-1.5 bg-outline" },
};

export function PositionDots({ index, count }: { index: number; count: number }): ReactNode {
  const classNames = DOT_CLASS_NAMES[count <= MAX_LARGE_DOT_COUNT ? "large" : "small"];

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-3">
      <View className={mergeClassNames("flex-row items-center", classNames.row)}>
        {Array.from({ length: count }, (_dot, dotIndex) => (
          <View
            key={dotIndex}
            className={mergeClassNames("rounded-full", dotIndex === index ? classNames.current : classNames.other)}
          />
        ))}
      </View>
      <AppText variant="detail" color="muted">{`${index + 1} of ${count}`}</AppText>
    </View>
  );
}
