import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { AppText } from "./app-text";

interface DialogProps {
  /** An IconChip or a picture. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  onDismiss: () => void;
  /** The buttons. One of them dismisses: a tap outside does not, since it is often a slip. */
  children: ReactNode;
}

/** Content for useOverlay. */
export function Dialog({ illustration, title, message, onDismiss, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);
  useAnnouncement(title);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={{ flex: 1 }}>
      <ScrollView
        className="flex-1 bg-black/60 dark:bg-black/85"
        contentContainerClassName="grow items-center justify-center px-4"
        contentContainerStyle={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 }}
        alwaysBounceVertical={false}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          className="w-full max-w-105 gap-3 rounded-[28px] border border-border border-continuous bg-background p-4 pt-5 dark:border-outline"
        >
          <View className="items-center gap-2 pb-1">
            {illustration}
            <AppText role="heading" variant="heading" className="max-w-full text-center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="muted" className="max-w-full text-center">
                {message}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </Animated.View>
  );
}
