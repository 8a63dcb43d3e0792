import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getPartnerId, listPublicKeys, type Conversation } from "@domain/chats/conversation";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { useShortName } from "../useNames";
import type { SendRestriction } from "./useSendRestriction";

interface SendingNoticeProps {
  conversation: Conversation;
  restriction: SendRestriction | null;
}

/** Why the user cannot send, or why messages will wait. Renders nothing otherwise. */
export function SendingNotice({ conversation, restriction }: SendingNoticeProps) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId } = useSession();
  const partnerId = getPartnerId(conversation, userId);
  const name = useShortName(partnerId ?? userId);

  if (restriction === "suspended") return <SuspensionNotice />;
  if (restriction === "blocked") {
    const action = {
      label: t("composer.manageBlocks"),
      onPress: () => navigation.navigate("BlockedUsers"),
    };
    return <Notice hasGutter icon="block" message={t("restrictions.blocked")} action={action} />;
  }
  if (restriction)
    return <Notice hasGutter icon="locked" message={t(`restrictions.${restriction}`)} />;
  if (!partnerId || listPublicKeys(conversation.deviceKeys, partnerId).length > 0) return null;
  return <Notice hasGutter icon="device" message={t("composer.noDevice", { name })} />;
}
