import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { TEXT_PALETTE } from "@/domain/palettes";
import { getReadableTextColorName } from "@/domain/setting-changes";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSetting } from "@/store/settings";

const WARNING = "The text is hard to read";

export function ContrastWarning(): ReactNode {
  const colorName = getReadableTextColorName(useSetting("backgroundColor"));
  const updateSettings = useSettingsUpdate();
  useAnnouncement(WARNING);

  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-card border border-warning border-continuous bg-warning-tint p-2">
      <View className="max-w-full grow flex-row items-center gap-2 p-1">
        <Icon name="warning" color="warning" />
        <AppText variant="label" color="warning" className="shrink">
          {WARNING}
        </AppText>
      </View>
      <Button
        label={`Use ${colorName.toLowerCase()} text`}
        icon="palette"
        size="small"
        className="grow gap-2 px-3"
        onPress={() => updateSettings({ textColor: TEXT_PALETTE[colorName] })}
      />
    </View>
  );
}
