import { logger } from "firebase-functions/logger";
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from "firebase-functions/firestore";
import { callSchema } from "@domain/calls/call";
import { messageSchema } from "@domain/chats/message";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { commentSchema } from "@domain/feed/comment";
import { friendshipSchema } from "@domain/friends/relationship";
import {
  markNotificationsReadContract,
  registerPushTokenContract,
} from "@domain/notifications/callables";
import { planSchema } from "@domain/plans/plan";
import { createAccountCallable } from "../core/callables";
import { createScheduledJob } from "../core/scheduledJobs";
import type { FunctionServices } from "../FunctionServices";
import { notifyOfCall, notifyOfMessage } from "./chatEvents";
import { markNotificationsRead } from "./markNotificationsRead";
import { notifyOfPlanUpdate, sendPlanReminders } from "./planEvents";
import { deleteDevicePushToken, savePushToken } from "./pushTokens";
import { notifyOfFriendship, notifyPostAuthor } from "./socialEvents";

export function createNotificationsFunctions(services: FunctionServices) {
  return {
    registerPushToken: createAccountCallable(
      registerPushTokenContract,
      (pushToken, { account, deviceId }) =>
        savePushToken(account.id, deviceId, pushToken).then(() => null),
      { allowsSuspended: true },
    ),

    markNotificationsRead: createAccountCallable(
      markNotificationsReadContract,
      ({ upTo }, { account }) => markNotificationsRead(account.id, upTo).then(() => null),
      { allowsSuspended: true },
    ),

    deleteRevokedPushToken: onDocumentUpdated(
      { document: "devices/{deviceId}", retry: true },
      async ({ data, params }) => {
        if (data?.after.get("revoked") === true) await deleteDevicePushToken(params.deviceId);
      },
    ),

    notifyOfMessage: onDocumentCreated(
      "conversations/{conversationId}/messages/{messageId}",
      async ({ data }) => {
        if (!data?.exists) return;
        const message = parseDocument(messageSchema.nullable().catch(null), data);
        if (message) await notifyOfMessage(services.pushSender, message);
        else logger.warn("the message is malformed and was not pushed", { path: data.ref.path });
      },
    ),

    notifyOfCall: onDocumentCreated(
      "calls/{callId}",
      ({ data }) =>
        data?.exists &&
        notifyOfCall(services.pushSender, parseDocument(callSchema, data), Date.now()),
    ),

    notifyOfComment: onDocumentCreated("posts/{postId}/comments/{commentId}", async ({ data }) => {
      if (!data?.exists) return;
      const { id, postId, authorId } = parseDocument(commentSchema, data);
      await notifyPostAuthor(services.pushSender, {
        id: `${postId}_${id}`,
        type: "comment",
        targetId: postId,
        actorId: authorId,
      });
    }),

    // The id holds no time, so liking a post a second time does not notify again.
    notifyOfLike: onDocumentCreated(
      "posts/{postId}/likes/{userId}",
      ({ data, params }) =>
        data?.exists &&
        notifyPostAuthor(services.pushSender, {
          id: `${params.postId}_${params.userId}`,
          type: "like",
          targetId: params.postId,
          actorId: params.userId,
        }),
    ),

    notifyOfPlanUpdate: onDocumentUpdated(
      { document: "plans/{planId}", retry: true },
      ({ data }) =>
        data &&
        notifyOfPlanUpdate(services.pushSender, {
          before: parseDocument(planSchema, data.before),
          after: parseDocument(planSchema, data.after),
          updateId: data.after.updateTime.valueOf(),
        }),
    ),

    notifyOfFriendship: onDocumentWritten("friendships/{pairId}", async ({ data }) => {
      if (!data?.after.exists) return;
      const before = parseOptionalDocument(friendshipSchema, data.before);
      const after = parseDocument(friendshipSchema, data.after);
      await notifyOfFriendship(services.pushSender, before, after);
    }),

    sendPlanReminders: createScheduledJob("every 5 minutes", (universityId, now) =>
      sendPlanReminders(services.pushSender, universityId, now),
    ),
  };
}
