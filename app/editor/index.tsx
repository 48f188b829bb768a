import type { ReactNode } from "react";
import { NoDraftScreen } from "@/components/editor/no-draft-screen";
import { StoryEditorScreen } from "@/components/editor/story-editor-screen";
import { DraftProvider } from "@/store/draft";

export default function StoryEditorRoute(): ReactNode {
  return (
    <DraftProvider fallback={<NoDraftScreen />}>
      <StoryEditorScreen />
    </DraftProvider>
  );
}
