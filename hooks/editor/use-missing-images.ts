import { useEffect, useState } from "react";
import { useServices } from "@/store/services";
import { ignoreError } from "@/utils/ignore-error";

interface MissingImages {
  missingImageUris: readonly string[];
  /** For a file that exists and cannot be decoded, which only shows when it is drawn. */
  reportMissingImage(imageUri: string): void;
}

/** Lists the draft's images whose files are absent when the editor opens. */
export function useMissingImages(): MissingImages {
  const { draftRepository, mediaStore } = useServices();
  const [missingImageUris, setMissingImageUris] = useState<readonly string[]>([]);

  useEffect(() => {
    for (const { imageUri } of draftRepository.draft.getValue()?.items ?? []) {
      mediaStore.hasMedia(imageUri).then((hasImage) => {
        if (!hasImage) {
          setMissingImageUris((imageUris) => [...imageUris, imageUri]);
        }
      }, ignoreError);
    }
  }, [draftRepository, mediaStore]);

  return {
    missingImageUris,
    reportMissingImage: (imageUri) => setMissingImageUris((imageUris) => [...imageUris, imageUri]),
  };
}
