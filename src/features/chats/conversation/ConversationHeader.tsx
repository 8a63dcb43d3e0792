import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { BackButton } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButtons } from "@/features/calls/CallButtons";
import { useSession } from "@/hooks/contexts";
import { sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { ConversationAvatar } from "../ConversationAvatar";
import { useConversationTitle } from "../useNames";
import { DirectChatMenu } from "./DirectChatMenu";
import { useIsPartnerTyping } from "./useIsPartnerTyping";

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id: conversationId, memberIds, isLocked } = conversation;
  const partnerId = getPartnerId(conversation, userId);
  const title = useConversationTitle(conversation);
  const isTyping = useIsPartnerTyping(conversationId, partnerId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isMember = memberIds.includes(userId);

  function openDetails() {
    Keyboard.dismiss();
    if (partnerId) setIsMenuOpen(true);
    else navigation.navigate("GroupInfo", { conversationId });
  }

  const caption =
    partnerId || !isMember
      ? t("header.encrypted")
      : t("header.members", { count: memberIds.length });

  return (
    <View style={styles.header}>
      <BackButton />
      <Touchable
        accessibilityHint={t("header.details")}
        onPress={openDetails}
        style={styles.identity}
      >
        <ConversationAvatar conversation={conversation} size="small" />
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <View aria-live="polite" style={styles.caption}>
            {!isTyping && <Icon name="locked" size="tiny" tone="onSurfaceCaption" />}
            <Text
              variant="caption"
              tone={isTyping ? "link" : "onSurfaceCaption"}
              numberOfLines={1}
              style={styles.texts}
            >
              {isTyping ? t("header.typing") : caption}
            </Text>
          </View>
        </View>
      </Touchable>
      {isMember && !isLocked && <CallButtons conversationId={conversationId} />}
      {partnerId && (
        <DirectChatMenu
          conversationId={conversationId}
          partnerId={partnerId}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
}));
