import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CallKind } from "@domain/calls/call";
import { getPartnerId } from "@domain/chats/conversation";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useConversation } from "@/features/chats/useConversation";
import { useServices, useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { spacing } from "@/styles/metrics";
import { useEnterCall, useLiveCall, useOngoingCall } from "./useCalls";

/** Starts a call from a conversation's header, or joins the group's live one. */
export function CallButtons({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation("calls");
  const { userId } = useSession();
  const { callTransport } = useServices();
  const conversation = useConversation(conversationId);
  const isGroup = conversation?.type === "group" || conversation?.type === "plan";
  const liveCall = useLiveCall(isGroup ? conversationId : null);
  const ongoingCall = useOngoingCall();
  const blockedIds = useBlockedUserIds();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const enterCall = useEnterCall();

  if (!callTransport || !conversation?.memberIds.includes(userId) || conversation.isLocked) {
    return null;
  }
  const { title } = conversation;
  const partnerId = getPartnerId(conversation, userId);
  const isBlocked = partnerId !== null && blockedIds.has(partnerId);
  const isDisabled = !isOnline || isSuspended || isBlocked || ongoingCall !== null;
  const startCall = (kind: CallKind) => enterCall({ conversationId, kind, title, partnerId });

  if (liveCall && !ongoingCall) {
    return (
      <Button
        label={t("join")}
        variant="lime"
        size="small"
        isDisabled={isDisabled}
        onPress={() => startCall("audio")}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="call"
        label={t("start.audio")}
        isDisabled={isDisabled}
        onPress={() => startCall("audio")}
      />
      <IconButton
        icon="video"
        label={t("start.video")}
        isDisabled={isDisabled}
        onPress={() => startCall("video")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: spacing.sm } });
