import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import type { Voices } from "@/hooks/settings/use-voices";

/** Explains a phone without voices, or a chosen voice that has been removed. */
export function VoiceNotice({ voices }: { voices: Voices }): ReactNode {
  if (voices.groups?.length === 0) {
    return (
      <Notice
        icon="warning"
        title="No voices found"
        message="Add a text-to-speech voice in the phone's settings. Recordings still play."
      />
    );
  }
  if (voices.isSelectedVoiceMissing) {
    return (
      <Notice
        icon="warning"
        title="The chosen voice has gone"
        message="The phone's own voice speaks until you choose another."
      />
    );
  }
  return null;
}
