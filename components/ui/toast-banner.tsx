import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCurrentToast, useToast } from "@/store/toast";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";

const TOAST_TONES = {
  error: { icon: "error", color: "destructive", className: "border-destructive bg-destructive-tint" },
  info: { icon: "info", color: "primary", className: "border-primary bg-primary-tint" },
  success: { icon: "checkCircle", color: "correct", className: "border-correct bg-correct-tint" },
} as const;

/** Takes its own space in the focused screen: a toast stays, so it must not cover a control. */
export function ToastBanner(): ReactNode {
  const toast = useCurrentToast();
  const { dismissToast } = useToast();
  const isFocused = useIsFocused();

  if (toast === null || !isFocused) {
    return null;
  }

  const { icon, color, className } = TOAST_TONES[toast.tone];
  return (
    <View
      className={mergeClassNames(
        "mx-4 mt-2 flex-row items-center gap-2 rounded-card border border-continuous p-2 pl-3",
        className,
      )}
    >
      <Icon name={icon} color={color} />
      <AppText role="alert" variant="detail" color={color} className="flex-1">
        {toast.message}
      </AppText>
      <Button label="OK" size="small" onPress={() => dismissToast()} />
    </View>
  );
}
