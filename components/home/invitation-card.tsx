import type { ReactNode } from "react";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { IconChip } from "@/components/ui/icon-chip";

const INVITATION = "Make a story with your own photos";

export function InvitationCard(): ReactNode {
  const { startNewStory } = useEditorEntry();

  return (
    <BasePressable
      label={INVITATION}
      onPress={startNewStory}
      className="min-h-48 grow items-center justify-center gap-2.5 rounded-card border-2 border-dashed border-outline p-4"
    >
      <IconChip icon="addPhoto" />
      <AppText variant="label" className="text-center">
        {INVITATION}
      </AppText>
    </BasePressable>
  );
}
