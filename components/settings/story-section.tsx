import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSetting } from "@/store/settings";
import { IntervalRow } from "./interval-row";
import { RowDivider } from "./row-divider";

export function StorySection(): ReactNode {
  const autoPage = useSetting("autoPage");
  const showCaptionsInGames = useSetting("showCaptionsInGames");
  const updateSettings = useSettingsUpdate();

  return (
    <Section title="Stories and games">
      <Card>
        <SwitchRow
          label="Auto-paging"
          description="Pictures turn by themselves."
          isOn={autoPage}
          onChange={(isOn) => updateSettings({ autoPage: isOn })}
        />
        {autoPage && <IntervalRow />}
        <RowDivider />
        <SwitchRow
          label="Show captions in games"
          description="The words give a clue."
          isOn={showCaptionsInGames}
          onChange={(isOn) => updateSettings({ showCaptionsInGames: isOn })}
        />
      </Card>
    </Section>
  );
}
