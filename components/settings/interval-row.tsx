import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { MAX_AUTO_PAGE_SECONDS, MIN_AUTO_PAGE_SECONDS } from "@/domain/settings";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSetting } from "@/store/settings";
import { formatCount } from "@/utils/format-count";

/** Sets the auto-paging interval with two buttons, since a slider would need a drag. */
export function IntervalRow(): ReactNode {
  const seconds = useSetting("autoPageSeconds");
  const updateSettings = useSettingsUpdate();

  function changeInterval(autoPageSeconds: number): void {
    updateSettings({ autoPageSeconds });
    AccessibilityInfo.announceForAccessibility(formatCount(autoPageSeconds, "second"));
  }

  return (
    <View className="gap-2 px-3.5 pb-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label">Each picture</AppText>
        <AppText variant="subheading" color="primary">
          {formatCount(seconds, "second")}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label="Shorter"
          icon="minus"
          variant="tinted"
          size="small"
          className="grow"
          disabled={seconds <= MIN_AUTO_PAGE_SECONDS}
          onPress={() => changeInterval(seconds - 1)}
        />
        <Button
          label="Longer"
          icon="add"
          variant="tinted"
          size="small"
          className="grow"
          disabled={seconds >= MAX_AUTO_PAGE_SECONDS}
          onPress={() => changeInterval(seconds + 1)}
        />
      </ButtonRow>
    </View>
  );
}
