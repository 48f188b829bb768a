import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { ButtonRow } from "./button-row";
import { Card } from "./card";
import { type ChipTone, IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";

interface NoticeProps {
  icon: IconName;
  tone?: ChipTone;
  title: string;
  message?: string;
  /** Buttons, each with `grow`. */
  children?: ReactNode;
}

/** A card that explains a lasting condition within a screen, such as a refused permission. */
export function Notice({ icon, tone = "warning", title, message, children }: NoticeProps): ReactNode {
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconChip icon={icon} tone={tone} size="small" />
        <View className="flex-1 justify-center">
          <AppText variant="label">{title}</AppText>
          {message !== undefined && (
            <AppText variant="detail" color="muted">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children !== undefined && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}
