import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling content of a Screen, with its margins and gaps. A child with `grow` takes the free height. */
export function ScreenScrollView({ contentContainerClassName, ...scrollViewProps }: ScreenScrollViewProps): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={mergeClassNames("grow gap-4 px-4 pt-1 pb-3", contentContainerClassName)}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...scrollViewProps}
    />
  );
}
