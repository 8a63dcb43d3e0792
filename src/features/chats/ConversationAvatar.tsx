import { StyleSheet, View } from "react-native";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Icon } from "@/components/ui/Icon";
import { PlanConversationAvatar } from "@/features/plans/PlanConversationAvatar";
import { useSession } from "@/hooks/contexts";
import { accents } from "@/styles/colors";

const TILES = {
  small: { side: 40, iconSize: "medium" },
  medium: { side: 52, iconSize: "large" },
  huge: { side: 96, iconSize: "huge" },
} as const;

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: keyof typeof TILES;
}

/** The partner's picture, the plan's category or the group tile. Decorative. */
export function ConversationAvatar({ conversation, size = "medium" }: ConversationAvatarProps) {
  const partnerId = getPartnerId(conversation, useSession().userId);
  const { side, iconSize } = TILES[size];
  if (partnerId) return <UserAvatar userId={partnerId} size={size} />;
  if (conversation.planId)
    return <PlanConversationAvatar planId={conversation.planId} size={side} />;
  return (
    <View aria-hidden style={[styles.tile, { width: side, height: side, borderRadius: side / 3 }]}>
      <Icon name="group" size={iconSize} color={accents.violet.onFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: accents.violet.fill },
});
