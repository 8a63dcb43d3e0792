import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CallKind } from "@domain/calls/call";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/styles/metrics";
import { useEnterCall, useOngoingCall } from "./useCalls";

interface CallButtonsProps {
  conversation: Conversation;
  /** The user may not write to the conversation, so the server would refuse a call too. */
  isRestricted: boolean;
}

/** Starts a call from a conversation's header, or joins the group's live one. */
export function CallButtons({ conversation, isRestricted }: CallButtonsProps) {
  const { t } = useTranslation("calls");
  const { id: conversationId, title } = conversation;
  const partnerId = getPartnerId(conversation, useSession().userId);
  const ongoingCall = useOngoingCall();
  const isOnline = useIsOnline();
  const enterCall = useEnterCall();
  const isDisabled = !isOnline || isRestricted || ongoingCall !== null;
  const startCall = (kind: CallKind) => enterCall({ conversationId, kind, title, partnerId });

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
