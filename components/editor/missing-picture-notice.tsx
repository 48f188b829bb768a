import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useDraft, useDraftItemIds } from "@/store/draft";
import { usePictureSources } from "./use-picture-sources";

/** Offers the first missing picture above the list, since its row can be far down. */
export function MissingPictureNotice({ missingImageUris }: { missingImageUris: readonly string[] }): ReactNode {
  const itemIds = useDraftItemIds();
  const index = useDraft((draft) => draft.items.findIndex((item) => missingImageUris.includes(item.imageUri)));
  const { chooseSource } = usePictureSources();

  if (index === -1) {
    return null;
  }
  return (
    <Notice
      icon="missingPicture"
      title={`Picture ${index + 1} is missing`}
      message="Its caption and recording are kept."
    >
      <Button
        label={`Replace picture ${index + 1}`}
        icon="replace"
        variant="tinted"
        size="medium"
        className="grow"
        onPress={() => chooseSource(itemIds[index])}
      />
    </Notice>
  );
}
