import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import type { BlockedWrite } from "@/services/editor/write-retrier";
import { useServices } from "@/store/services";
import { formatCount } from "@/utils/format-count";

/** It is not a dialog, because a write can fail while another dialog is open, and only one is shown at a time. */
export function BlockedWriteNotice({ write }: { write: BlockedWrite }): ReactNode {
  const { writeRetrier } = useServices();
  const title = `${formatCount(write.count, write.kind)} did not fit`;
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Notice icon="warning" title={title} message={STORAGE_FULL_ADVICE}>
      {/* This button takes the position of Done, so it would get the second tap of a double tap. */}
      <DoubleTapGuard actionId="abandonWrite" guardsOnMount className="grow">
        <Button
          label="Leave out"
          icon="close"
          variant="subtle"
          size="medium"
          contentColor="destructive"
          onPress={() => write.resolveWrite(false)}
        />
      </DoubleTapGuard>
      <Button
        label="Try again"
        icon="repeat"
        variant="primary"
        size="medium"
        className="grow"
        onPress={writeRetrier.retryWrites}
      />
    </Notice>
  );
}
