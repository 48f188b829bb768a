import type { ReactNode } from "react";
import { SettingsPage } from "@/components/settings/settings-page";
import { VoiceList } from "@/components/settings/voice-list";
import { VoiceNotice } from "@/components/settings/voice-notice";
import { Spinner } from "@/components/ui/spinner";
import { useVoices } from "@/hooks/settings/use-voices";

export default function VoiceRoute(): ReactNode {
  const voices = useVoices();

  return (
    <SettingsPage title="Voice" subtitle="Tap a voice to hear it.">
      <VoiceNotice voices={voices} />
      {voices.groups === null ? (
        <Spinner label="Finding voices" />
      ) : (
        <VoiceList groups={voices.groups} selectedVoice={voices.selectedVoice} />
      )}
    </SettingsPage>
  );
}
