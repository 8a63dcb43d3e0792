import { readFileSync } from "node:fs";
import { deleteField, doc, serverTimestamp, setDoc } from "firebase/firestore";
import { getMessagePath } from "@domain/chats/message";
import { createCommentFields } from "@domain/feed/comment";
import { createPostFields } from "@domain/feed/post";
import { getBlockId } from "@domain/friends/relationship";
import { getReportId } from "@domain/moderation/report";
import { DAY_MS } from "@domain/time";
import { createMessageFields } from "../../dev/seed/chatWriters";
import { getRuleDecision } from "../support/audienceCampus";
import { createTestCall } from "../support/callFactories";
import { createTestDirectChat } from "../support/chatFactories";
import { connectAs } from "../support/clients";
import { createTestId } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { createTestMediaReference } from "../support/mediaFactories";
import { buildTestPlan } from "../support/planFactories";

// The other files test who may write. This one tests the form of every document that a client writes.

interface ValidWrite {
  path: string;
  fields: Record<string, unknown>;
  /** The write changes a document that the server created. */
  isUpdate?: boolean;
  hasOptionalFields?: boolean;
}

/** Longer than the longest field, a message's ciphertext. */
const OVERSIZED_TEXT = "a".repeat(262_148);

/** A write that the rules allow `maya`, for each path pattern of the rules. */
const VALID_WRITES: Record<string, (chat) => ValidWrite | Promise<ValidWrite>> = {
  "/accounts/{userId}/chatSettings/{conversationId}": ({ maya, conversation }) => ({
    path: `accounts/${maya.userId}/chatSettings/${conversation.id}`,
    fields: { isMuted: true, isPinned: false },
  }),
  "/accounts/{userId}/savedPosts/{postId}": async ({ maya, tomas }) => {
    const { id } = await createTestPost(tomas);
    return {
      path: `accounts/${maya.userId}/savedPosts/${id}`,
      fields: { targetId: id, sortAt: serverTimestamp() },
    };
  },
  "/blocks/{blockId}": ({ maya, priya }) => ({
    path: `blocks/${getBlockId(maya.userId, priya.userId)}`,
    fields: {
      blockerId: maya.userId,
      blockedId: priya.userId,
      blockedName: priya.displayName,
      blockedHandle: priya.handle,
      createdAt: serverTimestamp(),
    },
  }),
  "/calls/{callId}/signals/{signalId}": async ({ maya, tomas, conversation }) => ({
    path: `calls/${(await createTestCall(conversation, [maya, tomas])).id}/signals/${createTestId()}`,
    fields: {
      senderId: maya.userId,
      recipientId: tomas.userId,
      linkId: "a_b",
      sequence: 1,
      ciphertext: "AAAA",
      wrappedKey: "A".repeat(64),
      expiresAt: new Date(Date.now() + DAY_MS),
    },
  }),
  "/conversations/{conversationId}/messages/{messageId}": ({ maya, conversation }) => {
    const id = createTestId();
    return {
      path: getMessagePath(conversation.id, id),
      fields: {
        ...createMessageFields(conversation, maya, id, { kind: "text", text: "Hello" }),
        sentAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      },
    };
  },
  "/conversations/{conversationId}/receipts/{userId}": ({ maya: { userId }, conversation }) => ({
    path: `conversations/${conversation.id}/receipts/${userId}`,
    fields: {
      conversationId: conversation.id,
      userId,
      deliveredAt: new Date(2000),
      readAt: new Date(1000),
    },
  }),
  "/conversations/{conversationId}/typing/{userId}": ({ maya, conversation }) => ({
    path: `conversations/${conversation.id}/typing/${maya.userId}`,
    fields: { typedAt: serverTimestamp() },
  }),
  "/notificationSettings/{userId}": ({ maya }) => ({
    path: `notificationSettings/${maya.userId}`,
    fields: {
      messages: true,
      calls: true,
      comments: true,
      likes: false,
      plans: true,
      friends: true,
    },
    hasOptionalFields: true,
  }),
  "/plans/{planId}": ({ maya }) => {
    const { id, startsAt, endsAt, ...fields } = buildTestPlan(maya, {
      lat: 52,
      lng: -2,
      capacity: 4,
    });
    return {
      path: `plans/${id}`,
      fields: {
        ...fields,
        startsAt: new Date(startsAt),
        endsAt: new Date(endsAt),
        createdAt: serverTimestamp(),
      },
    };
  },
  "/posts/{postId}": ({ maya }) => {
    const media = [createTestMediaReference(maya)];
    return {
      path: `posts/${createTestId()}`,
      fields: {
        ...createPostFields(maya, { text: "Hi", media, isStory: false, audience: "friends" }),
        createdAt: serverTimestamp(),
      },
    };
  },
  "/posts/{postId}/comments/{commentId}": async ({ maya, tomas }) => {
    const { id } = await createTestPost(tomas);
    return {
      path: `posts/${id}/comments/${createTestId()}`,
      fields: { ...createCommentFields(maya, id, "Same here"), createdAt: serverTimestamp() },
    };
  },
  "/posts/{postId}/likes/{userId}": async ({ maya: { userId }, tomas }) => ({
    path: `posts/${(await createTestPost(tomas)).id}/likes/${userId}`,
    fields: { userId, createdAt: serverTimestamp() },
  }),
  "/posts/{postId}/views/{userId}": async ({ maya: { userId }, tomas }) => {
    const { id } = await createTestPost(tomas, { isStory: true });
    return {
      path: `posts/${id}/views/${userId}`,
      fields: { userId, storyId: id, createdAt: serverTimestamp() },
    };
  },
  "/profiles/{userId}": ({ maya }) => ({
    path: `profiles/${maya.userId}`,
    fields: {
      faculty: "Law",
      headline: "Hi",
      links: ["https://a.example"],
      cover: createTestMediaReference(maya),
    },
    isUpdate: true,
  }),
  "/reports/{reportId}": ({ maya, tomas }) => {
    const target = { targetType: "user", targetId: tomas.userId, parentId: "" } as const;
    return {
      path: `reports/${getReportId(maya.userId, target)}`,
      fields: {
        ...target,
        reporterId: maya.userId,
        universityId: maya.universityId,
        reason: "spam",
        note: "",
        contentKey: null,
        state: "open",
        createdAt: serverTimestamp(),
      },
    };
  },
  "/users/{userId}": ({ maya }) => ({
    path: `users/${maya.userId}`,
    fields: {
      displayName: "Maya C",
      avatar: createTestMediaReference(maya),
      profileVisibility: "friends",
      messagePolicy: "friends",
      defaultAudience: "friends",
      language: "fr",
    },
    isUpdate: true,
  }),
};

/** The path patterns of firestore.rules that have a `create`, `update` or `write` rule. */
function listWritablePatterns(): string[] {
  const patterns = new Set<string>();
  let openMatches: { indentWidth: number; pattern: string }[] = [];
  for (const line of readFileSync("firestore.rules", "utf8").split("\n")) {
    const indentWidth = line.search(/\S/);
    if (indentWidth < 0) continue;
    openMatches = openMatches.filter((match) => match.indentWidth < indentWidth);
    const pattern = /^\s*match (\S+) \{/.exec(line)?.[1];
    if (pattern) openMatches.push({ indentWidth, pattern });
    if (/^\s*allow [^:]*(create|update|write)/.test(line)) {
      // The outermost match names the database.
      patterns.add(
        openMatches
          .slice(1)
          .map((match) => match.pattern)
          .join(""),
      );
    }
  }
  return [...patterns].sort();
}

/** Each way to spoil one field of the write, by a name that a failure can show. */
function listInvalidWrites({ fields, isUpdate, hasOptionalFields }: ValidWrite) {
  const invalidWrites = new Map([["an unknown field", { ...fields, unknownField: true }]]);
  for (const [field, value] of Object.entries(fields)) {
    const { [field]: _omitted, ...otherFields } = fields;
    const wrongValue = typeof value === "number" ? "1" : 1;
    const oversizedValue = Array.isArray(value) ? [OVERSIZED_TEXT] : OVERSIZED_TEXT;
    invalidWrites.set(`${field} of the wrong type`, { ...fields, [field]: wrongValue });
    invalidWrites.set(`${field} oversized`, { ...fields, [field]: oversizedValue });
    if (hasOptionalFields) continue;
    invalidWrites.set(
      `${field} missing`,
      isUpdate ? { ...fields, [field]: deleteField() } : otherFields,
    );
  }
  return invalidWrites;
}

it("has a write for every path that the rules let a client write", () => {
  expect(Object.keys(VALID_WRITES)).toEqual(listWritablePatterns());
});

it.each(Object.entries(VALID_WRITES))(
  "checks the fields, types and sizes of %s",
  async (_pattern, createValidWrite) => {
    const chat = await createTestDirectChat();
    const validWrite = await createValidWrite(chat);
    const reference = doc(connectAs(chat.maya), validWrite.path);
    // The valid write is last, because a second create is denied whatever its form.
    const writes = [...listInvalidWrites(validWrite), ["the valid write", validWrite.fields]];

    const allowedNames = [];
    for (const [name, fields] of writes) {
      const request = setDoc(reference, fields, { merge: validWrite.isUpdate ?? false });
      if ((await getRuleDecision(request)) !== "denies") allowedNames.push(name);
    }

    expect(allowedNames).toEqual(["the valid write"]);
  },
);
