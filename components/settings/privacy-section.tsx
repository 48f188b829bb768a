import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { InfoRow } from "./info-row";

export function PrivacySection(): ReactNode {
  return (
    <Section title="Privacy">
      <Card>
        <InfoRow
          icon="privacy"
          tone="correct"
          title="No account, no tracking"
          paragraphs={[
            "The app never uses the internet. It keeps your stories, photos and recordings on this phone, and shares them only when you send, print or back them up.",
            "The phone's own backup may also include your stories.",
          ]}
        />
      </Card>
    </Section>
  );
}
