import { useEffect, useState } from "react";
import { groupVoices, type VoiceGroup, type VoiceOption } from "@/services/voice-groups";
import { usePlatform } from "@/store/services";
import { useSetting } from "@/store/settings";

export interface Voices {
  /** Null until the speech engine has answered. */
  groups: VoiceGroup[] | null;
  /** Undefined when the phone's default voice speaks. */
  selectedVoice: VoiceOption | undefined;
  /** The phone has voices, but no longer the one that the settings name. */
  isSelectedVoiceMissing: boolean;
}

/** Lists the phone's voices, and lists them again on return to the app, since the user may have installed one. */
export function useVoices(): Voices {
  const { appLifecycle, speechSynthesizer } = usePlatform();
  const voiceId = useSetting("voiceId");
  const [groups, setGroups] = useState<VoiceGroup[] | null>(null);

  useEffect(() => {
    async function loadVoices(): Promise<void> {
      const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
      setGroups(groupVoices(await speechSynthesizer.listVoices(), deviceLocale));
    }

    void loadVoices();
    return appLifecycle.addListener((isActive) => {
      if (isActive) {
        void loadVoices();
      }
    });
  }, [appLifecycle, speechSynthesizer]);

  const voices = groups?.flatMap((group) => group.voices) ?? [];
  const selectedVoice = voices.find((voice) => voice.id === voiceId);
  const isSelectedVoiceMissing = voiceId !== null && voices.length > 0 && selectedVoice === undefined;
  return { groups, selectedVoice, isSelectedVoiceMissing };
}
