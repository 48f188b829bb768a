import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { useSupporterConfirmation } from "@/components/story/use-supporter-confirmation";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Card } from "@/components/ui/card";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Icon } from "@/components/ui/icon";

export function HomeActionBar(): ReactNode {
  const { startNewStory } = useEditorEntry();
  const confirmSupporterAction = useSupporterConfirmation();
  const isFocused = useIsFocused();

  async function openSettings(): Promise<void> {
    if (
      await confirmSupporterAction({
        icon: "settings",
        title: "Change the settings?",
        confirmLabel: "Open settings",
        cancelLabel: "Not now",
      })
    ) {
      router.push("/settings");
    }
  }

  const actions = [
    { label: "New story", icon: "addCircle", onPress: startNewStory },
    { label: "Games", icon: "games", onPress: () => router.push("/games") },
    { label: "Settings", icon: "settings", onPress: openSettings },
  ] as const;

  // Finish, Save and Home return to this screen from the position of this bar.
  return (
    <DoubleTapGuard actionId={isFocused ? "focused" : "covered"}>
      <Card className="w-full max-w-130 flex-row self-center rounded-[32px] px-1 shadow-floating">
        {actions.map(({ label, icon, onPress }) => (
          <BasePressable
            key={label}
            label={label}
            onPress={onPress}
            className="min-h-21 shrink grow items-center justify-center gap-0.5 py-2"
          >
            <Icon name={icon} size={30} color="primary" />
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </BasePressable>
        ))}
      </Card>
    </DoubleTapGuard>
  );
}
