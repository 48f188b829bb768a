import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { type Settings, settingsSchema } from "@/domain/settings";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSpeechSample } from "@/hooks/settings/use-speech-sample";
import { useVoices, type Voices } from "@/hooks/settings/use-voices";
import { useSetting } from "@/store/settings";
import { DEFAULT_VOICE_LABEL, SPEECH_RATE_LABELS } from "./option-labels";
import { RowDivider } from "./row-divider";
import { SegmentedRow } from "./segmented-row";
import { VoiceNotice } from "./voice-notice";

const RATE_OPTIONS = settingsSchema.shape.speechRate.options.map((value) => ({
  value,
  label: SPEECH_RATE_LABELS[value],
}));

function describeSelectedVoice({ groups, selectedVoice }: Voices): string {
  if (groups === null) {
    return "Finding voices…";
  }
  return selectedVoice === undefined ? DEFAULT_VOICE_LABEL : `${selectedVoice.name}, ${selectedVoice.languageName}`;
}

export function VoiceSection(): ReactNode {
  const voices = useVoices();
  const speechRate = useSetting("speechRate");
  const updateSettings = useSettingsUpdate();
  const { playSample } = useSpeechSample();

  function selectRate(rate: Settings["speechRate"]): void {
    updateSettings({ speechRate: rate });
    playSample();
  }

  return (
    <Section title="Reading aloud">
      <VoiceNotice voices={voices} />
      <Card>
        <LinkRow
          label="Voice"
          description={describeSelectedVoice(voices)}
          icon="speaking"
          onPress={() => router.push("/settings/voice")}
        />
        <RowDivider />
        <SegmentedRow label="Speed" options={RATE_OPTIONS} selectedValue={speechRate} onChange={selectRate} />
      </Card>
    </Section>
  );
}
