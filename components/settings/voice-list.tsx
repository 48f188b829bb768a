import { type ReactNode, useState } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSpeechSample } from "@/hooks/settings/use-speech-sample";
import type { VoiceGroup, VoiceOption } from "@/services/voice-groups";
import { DEFAULT_VOICE_LABEL } from "./option-labels";
import { RadioRow } from "./radio-row";
import { VoiceGroupCard } from "./voice-group-card";

interface VoiceListProps {
  groups: readonly VoiceGroup[];
  selectedVoice: VoiceOption | undefined;
}

export function VoiceList({ groups, selectedVoice }: VoiceListProps): ReactNode {
  const updateSettings = useSettingsUpdate();
  const { playSample } = useSpeechSample();
  // The language in use when the page opens comes first. A later choice must not move the rows under the finger.
  const [initialLanguageName] = useState(selectedVoice?.languageName);
  const orderedGroups = [
    ...groups.filter((group) => group.languageName === initialLanguageName),
    ...groups.filter((group) => group.languageName !== initialLanguageName),
  ];

  function selectVoice(voiceId: string | null): void {
    updateSettings({ voiceId });
    playSample();
  }

  return (
    <>
      <Card>
        <RadioRow
          label={DEFAULT_VOICE_LABEL}
          isSelected={selectedVoice === undefined}
          onPress={() => selectVoice(null)}
        />
      </Card>
      {groups.length > 0 && (
        <Section title="Languages">
          {orderedGroups.map((group, index) => (
            <VoiceGroupCard
              key={group.languageName}
              group={group}
              selectedVoiceId={selectedVoice?.id ?? null}
              isInitiallyExpanded={index === 0}
              onSelect={selectVoice}
            />
          ))}
        </Section>
      )}
    </>
  );
}
