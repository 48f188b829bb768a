import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

export function CodeDots({ enteredCount, codeLength }: { enteredCount: number; codeLength: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${enteredCount} of ${codeLength} digits`} className="flex-row gap-3 py-2">
      {Array.from({ length: codeLength }, (_dot, index) => (
        <View
          key={index}
          className={mergeClassNames(
            "size-5.5 rounded-full border-2",
            index < enteredCount ? "border-primary bg-primary" : "border-outline",
          )}
        />
      ))}
    </View>
  );
}
