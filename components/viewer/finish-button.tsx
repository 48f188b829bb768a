import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/ui/button";

/** Longer than DoubleTapGuard's interval: it also covers a tap that is under way when auto-paging turns the page. */
const ACTIVATION_DELAY_MS = 800;

/** Replaces Next on the last picture. It starts disabled, so that a tap meant for Next does not leave the story. */
export function FinishButton(): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Button
      label="Finish"
      icon="check"
      variant="primary"
      size="main"
      className="grow"
      disabled={!isEnabled}
      filtersRepeatedTaps
      onPress={router.back}
    />
  );
}
