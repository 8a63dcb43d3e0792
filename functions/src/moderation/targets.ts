import type { Transaction } from "firebase-admin/firestore";
import { profileSchema, userSchema } from "@domain/accounts/user";
import { getMessagePath, isEncryptedMessage, messageSchema } from "@domain/chats/message";
import { decryptPayload, type MessageContent } from "@domain/chats/payload";
import { parseOptionalDocument } from "@domain/documents";
import { commentSchema } from "@domain/feed/comment";
import { postSchema } from "@domain/feed/post";
import type { Preview } from "@domain/moderation/evidence";
import type { Report, ReportTarget } from "@domain/moderation/report";
import { planSchema } from "@domain/plans/plan";
import { firestore } from "../core/firebase";

interface ReportedContent extends Preview {
  authorId: string;
}

export function getTargetReference({ targetType, parentId, targetId }: ReportTarget) {
  const paths = {
    user: `users/${targetId}`,
    post: `posts/${targetId}`,
    comment: `posts/${parentId}/comments/${targetId}`,
    message: getMessagePath(parentId, targetId),
    plan: `plans/${targetId}`,
  };
  return firestore.doc(paths[targetType]);
}

function joinLines(lines: string[]): string {
  return lines.filter((line) => line !== "").join("\n");
}

function getMessagePreview(content: MessageContent): Preview {
  if (content.kind === "text") return { text: content.text, media: [] };
  if (content.kind === "reaction") return { text: content.emoji ?? "", media: [] };
  return { text: "", media: [content.media] };
}

/** Returns null when the target is gone, and for a message that `contentKey` does not open. */
export async function readReportedContent(
  transaction: Transaction,
  report: Report,
): Promise<ReportedContent | null> {
  const target = await transaction.get(getTargetReference(report));
  switch (report.targetType) {
    case "user": {
      const user = parseOptionalDocument(userSchema, target);
      const profile = parseOptionalDocument(
        profileSchema,
        await transaction.get(firestore.doc(`profiles/${target.id}`)),
      );
      if (!user || !profile) return null;
      return {
        authorId: user.id,
        text: joinLines([profile.faculty, profile.headline, ...profile.links]),
        media: [user.avatar, profile.cover].filter((picture) => picture !== null),
      };
    }
    case "post": {
      const post = parseOptionalDocument(postSchema, target);
      return post && { authorId: post.authorId, text: post.text, media: post.media };
    }
    case "comment": {
      const comment = parseOptionalDocument(commentSchema, target);
      return comment && { authorId: comment.authorId, text: comment.text, media: [] };
    }
    case "plan": {
      const plan = parseOptionalDocument(planSchema, target);
      if (!plan) return null;
      const text = joinLines([plan.title, plan.placeName, plan.description]);
      return { authorId: plan.hostId, text, media: [] };
    }
    case "message": {
      const message = parseOptionalDocument(messageSchema, target);
      if (!message || !isEncryptedMessage(message) || report.contentKey === null) return null;
      const content = decryptPayload(message.ciphertext, report.contentKey);
      return content && { authorId: message.senderId, ...getMessagePreview(content) };
    }
  }
}
