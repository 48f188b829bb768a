import Constants from "expo-constants";
import type { ReactNode } from "react";
import { CreditsSection } from "@/components/settings/credits-section";
import { InfoRow } from "@/components/settings/info-row";
import { PrivacySection } from "@/components/settings/privacy-section";
import { Card } from "@/components/ui/card";
import { TitledScreen } from "@/components/ui/titled-screen";

export default function AboutRoute(): ReactNode {
  return (
    <TitledScreen title="About" subtitle={`Version ${Constants.expoConfig?.version}`}>
      <Card>
        <InfoRow
          icon="story"
          title="And Then"
          paragraphs={[
            "Picture stories for adults with aphasia or a brain injury.",
            "The app offers practice and support. It does not replace a speech and language therapist.",
          ]}
        />
      </Card>
      <PrivacySection />
      <CreditsSection />
    </TitledScreen>
  );
}
