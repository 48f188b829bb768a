import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSetting } from "@/store/settings";

export function PageTurnSection(): ReactNode {
  const speakOnPageTurn = useSetting("speakOnPageTurn");
  const updateSettings = useSettingsUpdate();

  return (
    <Section title="In a story">
      <Card>
        <SwitchRow
          label="Speak each picture"
          description="Plays when the page turns."
          isOn={speakOnPageTurn}
          onChange={(isOn) => updateSettings({ speakOnPageTurn: isOn })}
        />
      </Card>
    </Section>
  );
}
