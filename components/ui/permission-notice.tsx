import type { ReactNode } from "react";
import { useAppSettingsLink } from "@/hooks/use-app-settings-link";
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
  const openAppSettings = useAppSettingsLink();

  return (
    <Notice {...noticeProps}>
      <Button
        label="Open settings"
        icon="settings"
        variant="tinted"
        size="medium"
        className="grow"
        onPress={openAppSettings}
      />
    </Notice>
  );
}
