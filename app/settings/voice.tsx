import type { ReactNode } from "react";
import { VoiceList } from "@/components/settings/voice-list";
import { VoiceNotice } from "@/components/settings/voice-notice";
import { Spinner } from "@/components/ui/spinner";
import { TitledScreen } from "@/components/ui/titled-screen";
import { useVoices } from "@/hooks/settings/use-voices";

export default function VoiceRoute(): ReactNode {
  const voices = useVoices();

  return (
    <TitledScreen title="Voice" subtitle="Tap a voice to hear it.">
      <VoiceNotice voices={voices} />
      {voices.groups === null ? (
        <Spinner label="Finding voices" />
      ) : (
        <VoiceList groups={voices.groups} selectedVoice={voices.selectedVoice} />
      )}
    </TitledScreen>
  );
}
