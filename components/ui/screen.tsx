import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { ToastBanner } from "./toast-banner";

interface ScreenProps {
  /** Usually a ScreenHeader. */
  header?: ReactNode;
  /** Buttons and ButtonRows. They stay visible, also above the keyboard. */
  footer?: ReactNode;
  /** Fills the remaining space and sets its own 16 dp margins. Usually a ScreenScrollView. */
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard, toast, and a side column on a phone in landscape. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasSideColumn, isCompact } = useWindowClass();
  const minVerticalPadding = isCompact ? 8 : 16;
  const footerArea = footer && (
    <View className={mergeClassNames("gap-3 px-4 pt-3", isCompact && "gap-2 pt-2")}>{footer}</View>
  );

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: Math.max(insets.top, minVerticalPadding),
        paddingBottom: Math.max(insets.bottom, minVerticalPadding),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={8}
        className={mergeClassNames("w-full flex-1 self-center", hasSideColumn ? "flex-row" : "max-w-205")}
      >
        {hasSideColumn ? (
          <View className={mergeClassNames("-mr-4", footer ? "w-84" : "max-w-56")}>
            <ScrollView
              contentContainerClassName="grow"
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              <View className="grow">{header}</View>
              {footerArea}
            </ScrollView>
          </View>
        ) : (
          header
        )}
        <View className="flex-1">
          <View className="flex-1">{children}</View>
          <ToastBanner />
        </View>
        {!hasSideColumn && footerArea}
      </KeyboardAvoidingView>
    </View>
  );
}
