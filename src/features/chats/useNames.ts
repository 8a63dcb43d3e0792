import { useTranslation } from "react-i18next";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { getFirstName } from "@domain/accounts/getFirstName";
import { useSession } from "@/hooks/contexts";
import { useDisplayName, useUser } from "@/hooks/useUser";

export function useConversationTitle(conversation: Conversation): string {
  const { userId } = useSession();
  const partnerName = useDisplayName(getPartnerId(conversation, userId) ?? userId);
  return conversation.title ?? partnerName;
}

/** "You", or the first word of the user's name. */
export function useShortName(userId: string): string {
  const { t } = useTranslation();
  const user = useUser(userId);
  if (userId === useSession().userId) return t("you");
  return user === null ? t("deletedUser") : getFirstName(user?.displayName ?? "");
}
