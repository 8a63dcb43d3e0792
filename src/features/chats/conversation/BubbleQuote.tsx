import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/styles/metrics";
import type { DisplayedMessage } from "../displayedMessages";
import { getThread } from "../threads";
import { MessageQuote, Quote } from "./Quote";
import { useThreadActions } from "./threadContext";

interface BubbleQuoteProps {
  replyToId: string;
  quoted: DisplayedMessage | undefined;
  isOwn: boolean;
}

/** A reply holds only the id of what it answers, so a quote cannot be forged or outlive a deletion. */
export function BubbleQuote({ replyToId, quoted, isOwn }: BubbleQuoteProps) {
  const { t } = useTranslation("chats");
  const { conversation, scrollToMessage } = useThreadActions();
  const thread = getThread(useSession(), conversation.id);
  const needsFetch = useIsOnline() && quoted === undefined;

  useEffect(() => {
    if (needsFetch) void thread.loadDetached(replyToId);
  }, [thread, replyToId, needsFetch]);

  if (!quoted) return <Quote text={t("bubble.earlierMessage")} isOnAccent={isOwn} />;
  return (
    <Touchable hitSlop={spacing.xs} onPress={() => scrollToMessage(replyToId)}>
      <MessageQuote message={quoted} isOnAccent={isOwn} />
    </Touchable>
  );
}
