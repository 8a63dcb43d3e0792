import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { MAX_MESSAGE_LENGTH } from "@domain/chats/payload";
import { createTextSchema } from "@domain/schemas";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { IconButton } from "@/components/ui/IconButton";
import { InputBar } from "@/components/ui/InputBar";
import { FailureNotice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { playImpactHaptic } from "@/services/haptics";
import { replyToStory } from "../replyToStory";
import type { StoryFooterProps } from "./StoryFooter";

const replySchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** A reply to the author, which arrives as a direct message, and Report. */
export function ReplyBar({ story, onBusyChange }: StoryFooterProps) {
  const { t } = useTranslation(["stories", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const isSuspended = useIsSuspended();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [isFocused, setIsFocused] = useState(false);
  const hasDraft = text.trim() !== "";
  const isBusy = isFocused || hasDraft;
  useEffect(() => onBusyChange(isBusy), [isBusy, onBusyChange]);

  const reply = useAction(async () => {
    await replyToStory(session, story, text.trim());
    playImpactHaptic();
    setText("");
    inputRef.current?.blur();
    showToast(t("reply.sent"));
  });

  const reportButton = (
    <IconButton
      icon="report"
      label={t("reply.report")}
      variant="muted"
      onPress={() => navigation.navigate("Report", { targetType: "post", targetId: story.id })}
    />
  );
  return (
    <>
      <SuspensionNotice />
      <FailureNotice reason={reply.failureReason} hasGutter />
      <InputBar
        inputRef={inputRef}
        label={t("reply.label")}
        value={text}
        onChangeText={setText}
        onSend={reply.run}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={
          replySchema.safeParse(text).success
            ? undefined
            : t("common:validation.tooLong", { maxLength: MAX_MESSAGE_LENGTH })
        }
        isDisabled={isSuspended}
        trailing={isBusy ? undefined : reportButton}
      />
      <DiscardGuard hasUnsavedInput={hasDraft} />
    </>
  );
}
