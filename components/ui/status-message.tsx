import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppText } from "./app-text";
import { type ChipTone, IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";

export interface StatusMessageProps {
  icon: IconName;
  tone?: ChipTone;
  title: string;
  message?: string;
  className?: string;
  children?: ReactNode;
}

/** A centred empty or error state that fills the free space. */
export function StatusMessage({ icon, tone, title, message, className, children }: StatusMessageProps): ReactNode {
  return (
    <View className={mergeClassNames("grow items-center justify-center gap-2.5 p-3", className)}>
      <IconChip icon={icon} tone={tone} />
      <AppText variant="subheading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="muted" className="max-w-96 text-center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}
