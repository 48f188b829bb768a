import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-glyphs";
import { Section } from "@/components/ui/section";

const ACTION_GROUPS: { title: string; actions: { icon: IconName; label: string }[] }[] = [
  {
    title: "Needs the code",
    actions: [
      { icon: "edit", label: "Edit or duplicate a story" },
      { icon: "delete", label: "Delete a story or the history" },
      { icon: "settings", label: "Open Settings" },
    ],
  },
  {
    title: "Always open",
    actions: [
      { icon: "story", label: "See and hear stories" },
      { icon: "games", label: "Play and practise" },
      { icon: "addCircle", label: "Make a new story" },
    ],
  },
];

/** Lists what the supporter lock covers and what it leaves open. */
export function LockScope(): ReactNode {
  return ACTION_GROUPS.map(({ title, actions }) => (
    <Section key={title} title={title}>
      <Card accessible tabIndex={0} className="gap-3 p-3.5">
        {actions.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3">
            <Icon name={icon} color="primary" />
            <AppText variant="detail" className="flex-1">
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  ));
}
