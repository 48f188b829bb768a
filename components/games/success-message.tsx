import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { SpringInView } from "./spring-in-view";

export function SuccessMessage({ message }: { message: string }): ReactNode {
  const { isNarrow, hasSideColumn } = useWindowClass();
  const isCompact = isNarrow || hasSideColumn;
  useAnnouncement(`Well done. ${message}`);

  return (
    <View className={mergeClassNames("items-center px-4", isCompact ? "flex-row gap-3 pb-1" : "gap-2 pb-2")}>
      <SpringInView motion="success">
        <View
          className={mergeClassNames(
            "items-center justify-center rounded-full bg-correct",
            isCompact ? "size-16" : "size-20",
          )}
        >
          <Icon name="check" size={isCompact ? 38 : 48} color="on-accent" />
        </View>
      </SpringInView>
      <View className={isCompact ? "flex-1" : "items-center"}>
        <AppText role="heading" variant={isCompact ? "heading" : "title"}>
          Well done
        </AppText>
        <AppText variant={isCompact ? "detail" : "body"} color="muted" className={isCompact ? "" : "text-center"}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
