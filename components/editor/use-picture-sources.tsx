import { router } from "expo-router";
import { Keyboard } from "react-native";
import type { SheetAction } from "@/components/ui/action-sheet";
import { useOverlay } from "@/components/ui/overlay-provider";
import { useDialogs } from "@/components/ui/use-dialogs";
import type { PickRequest } from "@/domain/draft";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { SourceDeniedDialog } from "./source-denied-dialog";
import { usePhotoImport } from "@/hooks/editor/use-photo-import";

type PictureSource = PickRequest["source"] | "symbol";

export const PICTURE_SOURCES: readonly SheetAction<PictureSource>[] = [
  { value: "camera", label: "Camera", icon: "camera" },
  { value: "gallery", label: "Gallery", icon: "gallery" },
  { value: "symbol", label: "Symbols", icon: "symbols" },
];

interface PictureSources {
  /** With a null `replacedItemId`, the chosen pictures are appended. */
  openSource(source: PictureSource, replacedItemId: string | null): Promise<void>;
  /** Asks for the source in a sheet, then opens it. */
  chooseSource(replacedItemId: string | null): Promise<void>;
}

export function usePictureSources(): PictureSources {
  const { photoPicker, recordingService } = useServices();
  const { chooseAction } = useDialogs();
  const { dismissToast } = useToast();
  const showOverlay = useOverlay();
  const importPhotos = usePhotoImport();
  const runWithErrorToast = useErrorToast();

  async function pickPhotos(request: PickRequest): Promise<void> {
    const result = await photoPicker.pickPhotos(request);
    if (result.status === "picked") {
      await importPhotos(request, result.images);
    } else if (result.status === "denied") {
      await showOverlay((close) => <SourceDeniedDialog source={request.source} onClose={() => close(null)} />);
    }
  }

  async function openSource(source: PictureSource, replacedItemId: string | null): Promise<void> {
    // A report about the previous pick would read as the result of this one.
    dismissToast();
    Keyboard.dismiss();
    if (source === "symbol") {
      router.push({ pathname: "/editor/symbols", params: replacedItemId === null ? {} : { replacedItemId } });
    } else {
      await runWithErrorToast("No photo was added.", () => pickPhotos({ source, replacedItemId }));
    }
  }

  async function chooseSource(replacedItemId: string | null): Promise<void> {
    // The sheet would cover Stop.
    recordingService.stopRecording();
    const title = replacedItemId === null ? "Add picture" : "Replace picture";
    const source = await chooseAction({ title, actions: PICTURE_SOURCES });
    if (source !== null) {
      await openSource(source, replacedItemId);
    }
  }

  return { openSource, chooseSource };
}
