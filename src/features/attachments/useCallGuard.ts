import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui/Toast";
import { useOngoingCall } from "@/features/calls/useCalls";

/**
 * Returns a function that runs an action unless a call is on. Recording and playback change the
 * system's audio session, which would cut the call's microphone.
 */
export function useCallGuard(): (action: () => void) => void {
  const { t } = useTranslation("attachments");
  const showToast = useToast();
  const isInCall = useOngoingCall() !== null;
  return (action) => (isInCall ? showToast(t("voice.inCall")) : action());
}
