import type { ReactNode } from "react";
import { SettingsPage } from "@/components/settings/settings-page";
import { TapFilterCard } from "@/components/settings/tap-filter-card";
import { TapTestCard } from "@/components/settings/tap-test-card";
import { Section } from "@/components/ui/section";
import { useSetting } from "@/store/settings";

export default function TapsRoute(): ReactNode {
  const repeatedTapFilter = useSetting("repeatedTapFilter");

  return (
    <SettingsPage title="Ignore repeated taps" subtitle="Helps an unsteady hand.">
      <TapFilterCard />
      <Section title="Try it">
        <TapTestCard key={repeatedTapFilter} />
      </Section>
    </SettingsPage>
  );
}
