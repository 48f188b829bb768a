import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader read `message` whenever it changes. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
