import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { type ChipTone, IconChip } from "@/components/ui/icon-chip";
import type { IconName } from "@/components/ui/icon-glyphs";

interface InfoRowProps {
  icon: IconName;
  tone?: ChipTone;
  title: string;
  paragraphs: readonly string[];
}

/** A read-only row of a Card. It takes focus, so that a keyboard or a switch can scroll a page without controls. */
export function InfoRow({ icon, tone, title, paragraphs }: InfoRowProps): ReactNode {
  return (
    <View accessible tabIndex={0} className="gap-2 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconChip icon={icon} tone={tone} size="small" />
        <AppText variant="label" className="flex-1">
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="detail" color="muted">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
