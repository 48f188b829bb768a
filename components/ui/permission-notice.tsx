import type { ReactNode } from "react";
import { useErrorToast } from "@/hooks/use-error-toast";
import { usePlatform } from "@/store/services";
import { Button } from "./button";
import type { IconName } from "./icon-glyphs";
import { Notice } from "./notice";

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a refused permission, with a button that opens the system settings. */
export function PermissionNotice(noticeProps: PermissionNoticeProps): ReactNode {
  const { systemSettings } = usePlatform();
  const runWithErrorToast = useErrorToast();

  return (
    <Notice {...noticeProps}>
      <Button
        label="Open settings"
        icon="settings"
        variant="tinted"
        size="medium"
        className="grow"
        onPress={() => runWithErrorToast("The phone's settings did not open.", systemSettings.openAppSettings)}
      />
    </Notice>
  );
}
