import type { ReactNode } from "react";
import { PageTurnSection } from "@/components/settings/page-turn-section";
import { SettingsPage } from "@/components/settings/settings-page";
import { SoundTestButton } from "@/components/settings/sound-test-button";
import { VoiceSection } from "@/components/settings/voice-section";

export default function SpeechRoute(): ReactNode {
  return (
    <SettingsPage title="Speech" footer={<SoundTestButton />}>
      <VoiceSection />
      <PageTurnSection />
    </SettingsPage>
  );
}
