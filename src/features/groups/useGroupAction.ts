import type { z } from "zod";
import type { CallableContract } from "@domain/callable";
import { MAX_MEMBER_COUNT } from "@domain/chats/conversation";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { i18n } from "@/locales/i18n";
import { requireNetwork } from "@/services/session/requireNetwork";

export function getGroupFailureTexts(): Record<string, string> {
  const t = i18n.getFixedT(null, "groups", "failures");
  return {
    notAdmin: t("notAdmin"),
    conversationFull: t("conversationFull", { maxCount: MAX_MEMBER_COUNT }),
  };
}

/** A group callable that a menu or a dialog starts. Its failure is shown as a toast. */
export function useGroupAction<Contract extends CallableContract>(
  contract: Contract,
  onSuccess?: () => void,
) {
  const session = useSession();
  const showToast = useToast();
  return useAction(
    async (input: z.input<Contract["input"]>) => {
      requireNetwork(session);
      await session.call(contract, input);
      onSuccess?.();
    },
    (reason) => showToast(describeFailure(reason, getGroupFailureTexts())),
  );
}
