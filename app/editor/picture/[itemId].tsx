import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DraftItemGuard } from "@/components/editor/draft-item-guard";
import { NoDraftScreen } from "@/components/editor/no-draft-screen";
import { PictureEditorScreen } from "@/components/editor/picture-editor-screen";
import { DraftProvider } from "@/store/draft";

export default function PictureEditorRoute(): ReactNode {
  const { itemId, mode } = useLocalSearchParams<{ itemId: string; mode?: "recordAll" }>();

  return (
    <DraftProvider fallback={<NoDraftScreen />}>
      <DraftItemGuard itemId={itemId}>
        <PictureEditorScreen itemId={itemId} isRecordingAll={mode === "recordAll"} />
      </DraftItemGuard>
    </DraftProvider>
  );
}
