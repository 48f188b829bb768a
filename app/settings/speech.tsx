import type { ReactNode } from "react";
import { PageTurnSection } from "@/components/settings/page-turn-section";
import { SoundTestButton } from "@/components/settings/sound-test-button";
import { VoiceSection } from "@/components/settings/voice-section";
import { TitledScreen } from "@/components/ui/titled-screen";

export default function SpeechRoute(): ReactNode {
  return (
    <TitledScreen title="Speech" footer={<SoundTestButton />}>
      <VoiceSection />
      <PageTurnSection />
    </TitledScreen>
  );
}
