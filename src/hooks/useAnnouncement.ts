import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read each new `message`. Use it with `aria-live`, which only Android supports. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
