import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "./button";
import type { IconName } from "./icon-glyphs";
import { Screen } from "./screen";
import { ScreenScrollView } from "./screen-scroll-view";
import { StatusMessage, type StatusMessageProps } from "./status-message";

interface MessageAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

const HOME_ACTION: MessageAction = { label: "Home", icon: "home", onPress: () => router.dismissTo("/") };

interface MessageScreenProps extends StatusMessageProps {
  /** Defaults to returning to Home. */
  action?: MessageAction;
}

/** A whole screen that says why there is nothing to show, with one way on. */
export function MessageScreen({ action = HOME_ACTION, ...messageProps }: MessageScreenProps): ReactNode {
  return (
    <Screen footer={<Button variant="primary" size="main" {...action} />}>
      <ScreenScrollView>
        <StatusMessage {...messageProps} />
      </ScreenScrollView>
    </Screen>
  );
}
