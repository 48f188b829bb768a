import type { ReactNode } from "react";
import { TapFilterCard } from "@/components/settings/tap-filter-card";
import { TapTestCard } from "@/components/settings/tap-test-card";
import { Section } from "@/components/ui/section";
import { TitledScreen } from "@/components/ui/titled-screen";
import { useSetting } from "@/store/settings";

export default function TapsRoute(): ReactNode {
  const repeatedTapFilter = useSetting("repeatedTapFilter");

  return (
    <TitledScreen title="Ignore repeated taps" subtitle="Helps an unsteady hand.">
      <TapFilterCard />
      <Section title="Try it">
        <TapTestCard key={repeatedTapFilter} />
      </Section>
    </TitledScreen>
  );
}
