import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { BubbleContent } from "./BubbleContent";
import { BubbleQuote } from "./BubbleQuote";
import { MessageMeta } from "./MessageMeta";
import { Quote } from "./Quote";
import { useThreadActions } from "./threadContext";
import { getReplyToId, type MessageRowData } from "./threadRows";

const LONG_PRESS_DELAY_MS = 300;

export function Bubble({ isOwn, ...row }: MessageRowData & { isOwn: boolean }) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  const { openMenu } = useThreadActions();
  const { message, quoted, startsCluster } = row;
  const { content } = message;
  const replyToId = getReplyToId(message);
  const isVisual = content.kind === "photo" || content.kind === "video";
  const isMissing = content.kind === "deleted" || content.kind === "unreadable";

  return (
    <Pressable
      // One accessible element would hide the links and controls inside it from a screen reader.
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isMissing ? undefined : () => openMenu(message.id)}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        !startsCluster && (isOwn ? styles.ownContinued : styles.incomingContinued),
        isMissing && styles.missing,
        !isVisual && styles.padded,
      ]}
    >
      {replyToId !== undefined && (
        <View style={isVisual ? styles.padded : styles.quote}>
          <BubbleQuote replyToId={replyToId} quoted={quoted} isOwn={isOwn} />
        </View>
      )}
      {content.kind === "text" && content.storyId !== undefined && (
        <Quote text={t(isOwn ? "bubble.ownStoryReply" : "bubble.storyReply")} isOnAccent={isOwn} />
      )}
      <BubbleContent
        message={message}
        isOwn={isOwn}
        meta={<MessageMeta {...row} isOnMedia={isVisual} />}
      />
    </Pressable>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: "100%", overflow: "hidden", borderRadius: radii.row + spacing.xxs },
  padded: { paddingHorizontal: spacing.md + spacing.xxs, paddingVertical: spacing.sm + 1 },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: accents.violet.fill },
  ownContinued: { borderTopRightRadius: TAIL_RADIUS },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  incomingContinued: { borderTopLeftRadius: TAIL_RADIUS },
  missing: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.transparent },
  quote: { marginBottom: spacing.xxs },
}));
