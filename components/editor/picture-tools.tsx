import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useDraftItem } from "@/store/draft";
import { useServices } from "@/store/services";
import { usePictureSources } from "./use-picture-sources";

export function PictureTools({ itemId, buttonClassName }: { itemId: string; buttonClassName?: string }): ReactNode {
  const { itemMediaEditor } = useServices();
  const imageUri = useDraftItem(itemId, (item) => item.imageUri);
  const { chooseSource } = usePictureSources();
  const runWithErrorToast = useErrorToast();

  async function rotatePicture(): Promise<void> {
    await runWithErrorToast("The picture was not rotated.", () => itemMediaEditor.rotatePicture(itemId, imageUri));
  }

  return (
    <>
      <Button label="Rotate" icon="rotate" size="pill" className={buttonClassName} onPress={rotatePicture} />
      <Button
        label="Replace"
        icon="replace"
        size="pill"
        className={buttonClassName}
        onPress={() => chooseSource(itemId)}
      />
    </>
  );
}
