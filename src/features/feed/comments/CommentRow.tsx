import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { Comment } from "@domain/feed/comment";
import { MINUTE_MS } from "@domain/time";
import { OptionsMenu } from "@/components/OptionsMenu";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { describeFailure } from "@/locales/describeFailure";
import { formatAge } from "@/locales/formatTime";
import { CommentLayout } from "./CommentLayout";
import { deleteComment } from "./commentStore";

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
}

export const CommentRow = memo(function CommentRow({ comment, postAuthorId }: CommentRowProps) {
  const caption = formatAge(comment.createdAt, useNow(MINUTE_MS));
  return (
    <CommentLayout authorId={comment.authorId} text={comment.text} caption={caption}>
      <CommentMenu key={comment.id} comment={comment} postAuthorId={postAuthorId} />
    </CommentLayout>
  );
});

function CommentMenu({ comment, postAuthorId }: CommentRowProps) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const deletion = useAction(
    () => deleteComment(session, comment),
    (reason) => showToast(describeFailure(reason)),
  );
  const isOwn = comment.authorId === session.userId;

  return (
    <OptionsMenu
      label={t("comments.options")}
      variant="plain"
      isDisabled={deletion.isPending}
      actions={[
        !isOwn && {
          label: t("common:actions.report"),
          icon: "report",
          onPress: () =>
            navigation.navigate("Report", {
              targetType: "comment",
              targetId: comment.id,
              postId: comment.postId,
            }),
        },
      ]}
      destructiveAction={
        (isOwn || postAuthorId === session.userId) && {
          label: t("comments.delete"),
          icon: "delete",
          confirmation: {
            title: t("comments.deleteTitle"),
            message: t("comments.deleteMessage"),
            confirmLabel: t("common:actions.delete"),
            onConfirm: deletion.run,
          },
        }
      }
    />
  );
}
