import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { useSetting } from "@/store/settings";
import { SPEECH_RATE_LABELS, TAP_FILTER_LABELS } from "./option-labels";
import { RowDivider } from "./row-divider";

export function PageLinksSection(): ReactNode {
  const speechRate = useSetting("speechRate");
  const repeatedTapFilter = useSetting("repeatedTapFilter");
  const isLocked = useSetting("supporterCode") !== null;

  return (
    <Section title="More">
      <Card>
        <LinkRow
          label="Speech"
          description={`${SPEECH_RATE_LABELS[speechRate]} speed`}
          icon="speaker"
          onPress={() => router.push("/settings/speech")}
        />
        <RowDivider />
        <LinkRow
          label="Ignore repeated taps"
          description={TAP_FILTER_LABELS[repeatedTapFilter]}
          icon="tap"
          tone="teal"
          onPress={() => router.push("/settings/taps")}
        />
        <RowDivider />
        <LinkRow
          label="Supporter lock"
          description={isLocked ? "On" : "Off"}
          icon={isLocked ? "lock" : "lockOpen"}
          tone="purple"
          onPress={() => router.push("/settings/lock")}
        />
      </Card>
      <Card>
        <LinkRow
          label="Backup"
          description="Save or restore stories"
          icon="backup"
          tone="correct"
          onPress={() => router.push("/settings/backup")}
        />
        <RowDivider />
        <LinkRow
          label="About"
          description="Privacy and credits"
          icon="info"
          tone="warning"
          onPress={() => router.push("/settings/about")}
        />
      </Card>
    </Section>
  );
}
