import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { useStore } from "zustand";
import type { Conversation } from "@domain/chats/conversation";
import { MAX_MESSAGE_LENGTH, textContentSchema } from "@domain/chats/payload";
import { IconButton } from "@/components/ui/IconButton";
import { InputBar } from "@/components/ui/InputBar";
import { useToast } from "@/components/ui/Toast";
import { AttachmentButton } from "@/features/attachments/AttachmentButton";
import { VoiceRecorder } from "@/features/attachments/VoiceRecorder";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { prepareKeyring } from "@/services/crypto/sealing";
import { getFailureReason } from "@/services/firebase/failureReason";
import { playImpactHaptic } from "@/services/haptics";
import { spacing } from "@/styles/metrics";
import type { DisplayedMessage } from "../displayedMessages";
import { getDraft, getDrafts, setDraft } from "../drafts";
import { sendMessage } from "../sending/outbox";
import type { OutgoingContent } from "../sending/outboxPayload";
import { createTypingReporter } from "../typing";
import { MessageQuote } from "./Quote";

interface MessageComposerProps {
  conversation: Conversation;
  replyTarget: DisplayedMessage | null;
  onClearReply(): void;
}

/** Holds the only subscription to the draft on this screen, so that typing re-renders nothing else. */
export function MessageComposer({ conversation, replyTarget, onClearReply }: MessageComposerProps) {
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const showToast = useToast();
  const { id, type, deviceKeys } = conversation;
  const replyToId = replyTarget?.id;
  const inputRef = useRef<TextInput>(null);
  const text = useStore(getDrafts(session).store, () => getDraft(session, id));
  const reportTyping = useMemo(() => createTypingReporter(session, id), [session, id]);
  const isEmpty = text.trim() === "";
  const isTooLong = !isEmpty && !textContentSchema.shape.text.safeParse(text).success;

  useEffect(() => void prepareKeyring(session, Object.values(deviceKeys)), [session, deviceKeys]);

  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  function handleChangeText(newText: string) {
    setDraft(session, id, newText);
    if (type === "direct" && newText !== "") reportTyping();
  }

  async function sendContent(content: Exclude<OutgoingContent, { kind: "reaction" }>) {
    onClearReply();
    playImpactHaptic();
    await sendMessage(session, id, { ...content, replyToId });
  }

  function sendText() {
    // Read from the store, so that a second tap before the next render sends nothing.
    const draft = getDraft(session, id);
    if (draft === "") return;
    setDraft(session, id, "");
    sendContent({ kind: "text", text: draft }).catch((error: unknown) => {
      setDraft(session, id, draft + getDraft(session, id));
      showToast(describeFailure(getFailureReason(error)));
    });
  }

  return (
    <View>
      {replyTarget && (
        <View style={styles.reply}>
          <View style={styles.quote}>
            <MessageQuote message={replyTarget} />
          </View>
          <IconButton
            icon="close"
            variant="plain"
            label={t("composer.cancelReply")}
            onPress={onClearReply}
          />
        </View>
      )}
      <InputBar
        inputRef={inputRef}
        label={t("composer.label")}
        value={text}
        error={
          isTooLong ? t("common:validation.tooLong", { maxLength: MAX_MESSAGE_LENGTH }) : undefined
        }
        onChangeText={handleChangeText}
        onSend={sendText}
        leading={<AttachmentButton onAttach={sendContent} />}
        trailing={isEmpty ? <VoiceRecorder onAttach={sendContent} /> : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reply: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  quote: { flex: 1 },
});
