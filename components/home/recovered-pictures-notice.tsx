import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/spinner";
import { useErrorToast } from "@/hooks/use-error-toast";
import { listRecoveredImageUris, restoreRecoveredPictures } from "@/services/recovered-pictures";
import { useServices } from "@/store/services";
import { formatCount } from "@/utils/format-count";
import { ignoreError } from "@/utils/ignore-error";

/** Offers back the pictures whose stories were lost when the system reset the key-value store. */
export function RecoveredPicturesNotice(): ReactNode {
  const services = useServices();
  const runWithErrorToast = useErrorToast();
  const [pictureCount, setPictureCount] = useState(0);
  const [isRestoring, setIsRestoring] = useState(false);

  useEffect(() => {
    if (!isRestoring) {
      listRecoveredImageUris(services.mediaStore).then((imageUris) => setPictureCount(imageUris.length), ignoreError);
    }
  }, [services, isRestoring]);

  async function restorePictures(): Promise<void> {
    setIsRestoring(true);
    await runWithErrorToast("Some pictures were not added.", () => restoreRecoveredPictures(services));
    setIsRestoring(false);
  }

  if (pictureCount === 0) {
    return null;
  }
  return (
    <Notice
      icon="gallery"
      title={`${formatCount(pictureCount, "picture")} found`}
      message="The phone lost your list of stories, but your pictures are safe. A backup also brings back the words and recordings."
    >
      {isRestoring ? (
        <Spinner label="Adding the pictures" />
      ) : (
        <Button
          label="Add to my stories"
          icon="addPicture"
          variant="primary"
          size="medium"
          className="grow"
          onPress={restorePictures}
        />
      )}
    </Notice>
  );
}
