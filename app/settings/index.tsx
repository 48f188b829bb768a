import type { ReactNode } from "react";
import { ColorSection } from "@/components/settings/color-section";
import { PageLinksSection } from "@/components/settings/page-links-section";
import { PreviewLayout } from "@/components/settings/preview-layout";
import { ResetButton } from "@/components/settings/reset-button";
import { SizeSection } from "@/components/settings/size-section";
import { StorySection } from "@/components/settings/story-section";

export default function SettingsRoute(): ReactNode {
  return (
    <PreviewLayout title="Settings">
      <SizeSection />
      <ColorSection />
      <StorySection />
      <PageLinksSection />
      <ResetButton />
    </PreviewLayout>
  );
}
