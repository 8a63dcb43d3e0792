import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { commentTextSchema, MAX_COMMENT_LENGTH } from "@domain/feed/comment";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { InputBar } from "@/components/ui/InputBar";
import { FailureNotice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { playImpactHaptic } from "@/services/haptics";
import { spacing } from "@/styles/metrics";
import { queueComment } from "./commentStore";

interface CommentInputProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onQueued(): void;
}

export function CommentInput({ postId, inputRef, onQueued }: CommentInputProps) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const isSuspended = useIsSuspended();
  const [text, setText] = useState("");
  const hasText = text.trim() !== "";
  const isTooLong = hasText && !commentTextSchema.safeParse(text).success;
  const submission = useAction(async () => {
    playImpactHaptic();
    await queueComment(session, { postId, text: commentTextSchema.parse(text) });
    setText("");
    onQueued();
  });

  if (isSuspended)
    return (
      <View style={styles.notice}>
        <SuspensionNotice />
      </View>
    );
  return (
    <>
      <DiscardGuard hasUnsavedInput={hasText} />
      <FailureNotice reason={submission.failureReason} hasGutter />
      <InputBar
        inputRef={inputRef}
        label={t("comments.input")}
        value={text}
        onChangeText={setText}
        onSend={submission.run}
        error={
          isTooLong ? t("common:validation.tooLong", { maxLength: MAX_COMMENT_LENGTH }) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.sm } });
