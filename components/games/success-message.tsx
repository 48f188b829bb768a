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
  useAnnouncement(`Well done. ${message}`);

  return (
    <View
      className={mergeClassNames(
        "items-center gap-2 px-4 pt-5 pb-3",
        isNarrow && "flex-row gap-3 pt-1 pb-1",
        hasSideColumn && "grow justify-center pt-0 pb-0",
      )}
    >
      <SpringInView motion="success">
        <View
          className={mergeClassNames(
            "items-center justify-center rounded-full bg-correct",
            isNarrow ? "size-16" : "size-23",
          )}
        >
          <Icon name="check" size={isNarrow ? 38 : 54} color="on-accent" />
        </View>
      </SpringInView>
      <View className={isNarrow ? "flex-1" : "items-center"}>
        <AppText role="heading" variant={isNarrow ? "heading" : "title"}>
          Well done
        </AppText>
        <AppText variant={isNarrow ? "detail" : "body"} color="muted" className={isNarrow ? "" : "text-center"}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
