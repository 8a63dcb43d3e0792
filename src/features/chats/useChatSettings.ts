import { useStore } from "zustand";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { getFailureReason } from "@/services/firebase/failureReason";
import { DEFAULT_SETTINGS, getChatSettings, type SettingValues } from "./chatSettings";

export function useChatSettings(conversationId: string) {
  const chatSettings = getChatSettings(useSession());
  const showToast = useToast();
  const { isMuted, isPinned } = useStore(
    chatSettings.store,
    ({ settings }) => settings[conversationId] ?? DEFAULT_SETTINGS,
  );

  function updateSettings(changes: Partial<SettingValues>): void {
    chatSettings
      .updateSettings(conversationId, changes)
      .catch((error: unknown) => showToast(describeFailure(getFailureReason(error))));
  }

  return { isMuted, isPinned, updateSettings };
}
