import type { ReactNode } from "react";
import { Button } from "./button";
import type { IconName } from "./icon-glyphs";
import { Screen } from "./screen";
import { ScreenScrollView } from "./screen-scroll-view";
import { StatusMessage, type StatusMessageProps } from "./status-message";

interface MessageScreenProps extends StatusMessageProps {
  action: { label: string; icon: IconName; onPress: () => unknown };
}

/** A whole screen that says why there is nothing to show, with one way on. */
export function MessageScreen({ action, ...messageProps }: MessageScreenProps): ReactNode {
  return (
    <Screen footer={<Button variant="primary" size="main" {...action} />}>
      <ScreenScrollView>
        <StatusMessage {...messageProps} />
      </ScreenScrollView>
    </Screen>
  );
}
