import type { ReactNode } from "react";
import { MAX_TITLE_LENGTH } from "@/domain/story";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";
import type { FieldEvents } from "@/hooks/editor/use-field-scroll";
import { useDraft } from "@/store/draft";
import { LabelledField } from "./labelled-field";
import { TitleSuggestions } from "./title-suggestions";

const MIN_LENGTH_FOR_COUNTER = 45;

export function TitleField({ events }: { events: FieldEvents }): ReactNode {
  const title = useDraft((draft) => draft.title);
  const { updateDraft } = useDraftUpdates();

  function setTitle(nextTitle: string): void {
    updateDraft((draft) => ({ ...draft, title: nextTitle }));
  }

  return (
    <LabelledField
      label="Title"
      placeholder="What is it about?"
      returnKeyType="done"
      value={title}
      maxLength={MAX_TITLE_LENGTH}
      showsCounter={title.length >= MIN_LENGTH_FOR_COUNTER}
      events={events}
      onChangeText={setTitle}
    >
      {title.trim() === "" && <TitleSuggestions onChoose={setTitle} />}
    </LabelledField>
  );
}
