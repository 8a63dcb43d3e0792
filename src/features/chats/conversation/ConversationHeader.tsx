import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { BackButton } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { SkeletonBlock } from "@/components/ui/Skeleton";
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
import { useOwnBlock } from "./useOwnBlock";
import { useSendRestriction } from "./useSendRestriction";

/** The header shares the screen with the keyboard, and its title with three buttons. */
const MAX_FONT_SCALE = 1.4;

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id: conversationId, memberIds, isLocked } = conversation;
  const partnerId = getPartnerId(conversation, userId);
  const visibleTitle = useConversationTitle(conversation);
  // A block denies the partner's user document, which would name them "Deleted user".
  const title = useOwnBlock(partnerId)?.blockedName || visibleTitle;
  const isTyping = useIsPartnerTyping(conversationId, partnerId);
  const restriction = useSendRestriction(conversation);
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
          {title === "" ? (
            <View style={styles.titleSkeleton}>
              <SkeletonBlock width="60%" height={14} />
            </View>
          ) : (
            <Text
              role="heading"
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          <View aria-live="polite" style={styles.caption}>
            {!isTyping && <Icon name="locked" size="tiny" tone="onSurfaceCaption" />}
            <Text
              variant="caption"
              tone={isTyping ? "link" : "onSurfaceCaption"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.texts}
            >
              {isTyping ? t("header.typing") : caption}
            </Text>
          </View>
        </View>
      </Touchable>
      {isMember && !isLocked && (
        <CallButtons conversation={conversation} isRestricted={restriction !== null} />
      )}
      {partnerId && (
        <DirectChatMenu
          conversationId={conversationId}
          partnerId={partnerId}
          title={title}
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
  titleSkeleton: { paddingVertical: spacing.xs },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
}));
