import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { getReactionChannel } from "./reactions";

/** Reports a like or save that failed, on whichever screen is open by then, and drops it. */
export function ReactionFailureToast() {
  const { t } = useTranslation("feed");
  const showToast = useToast();
  const channel = getReactionChannel(useSession());
  const failedItem = useStore(channel.store, ({ items }) =>
    items.find((item) => item.status === "failed"),
  );

  useEffect(() => {
    if (!failedItem) return;
    showToast(t(`reactionFailures.${failedItem.payload.field}`));
    void channel.remove(failedItem.id);
  }, [failedItem, channel, showToast, t]);

  return null;
}
