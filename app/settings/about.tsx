import Constants from "expo-constants";
import type { ReactNode } from "react";
import { CreditsSection } from "@/components/settings/credits-section";
import { InfoRow } from "@/components/settings/info-row";
import { PrivacySection } from "@/components/settings/privacy-section";
import { SettingsPage } from "@/components/settings/settings-page";
import { Card } from "@/components/ui/card";

export default function AboutRoute(): ReactNode {
  return (
    <SettingsPage title="About" subtitle={`Version ${Constants.expoConfig?.version}`}>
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
    </SettingsPage>
  );
}
