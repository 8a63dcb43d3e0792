import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { postTextSchema, type Post } from "@domain/feed/post";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { KeyboardScreen } from "@/components/ui/Screen";
import { editPostText } from "@/features/feed/postActions";
import { PostLoader } from "@/features/feed/PostLoader";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/routes";
import { PostTextInput } from "./PostTextInput";

export function EditPostScreen({ route }: ScreenProps<"EditPost">) {
  return <PostLoader postId={route.params.postId}>{(post) => <EditForm post={post} />}</PostLoader>;
}

function EditForm({ post }: { post: Post }) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  // Null until the user types, so that the field follows the post as it loads.
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const text = editedText ?? post.text;
  const isChanged = text.trim() !== post.text;
  const hasBody = text.trim() !== "" || post.media.length > 0;
  const saving = useAction(async () => {
    await editPostText(session, post.id, postTextSchema.parse(text));
    setIsSaved(true);
  });

  // Leaves in an effect, after the guard has rendered as released.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <KeyboardScreen>
      <DiscardGuard hasUnsavedInput={isChanged && !isSaved} />
      <Header leading="close" title={t("common:actions.edit")}>
        <Button
          size="small"
          label={t("common:actions.save")}
          isDisabled={
            !isChanged || !hasBody || isSuspended || !postTextSchema.safeParse(text).success
          }
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      </Header>
      <OfflineNotice />
      <SuspensionNotice />
      <FailureNotice reason={saving.failureReason} onRetry={saving.run} hasGutter />
      <PostTextInput
        value={text}
        placeholder={t("composer.placeholder")}
        onChangeText={setEditedText}
      />
    </KeyboardScreen>
  );
}
