import { getFailureReason } from "@/services/firebase/failureReason";
import { createDevFunctionServices } from "../../dev/functions/services";
import { createFunctions } from "../../functions/src/createFunctions";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, type TestUser } from "../support/factories";

// Every limit is used up in this file, so no handler runs. callableGuard.test.ts tests the count.
jest.mock("../../functions/src/core/rateLimit", () => {
  const { enforceRateLimit } = jest.requireActual("../../functions/src/core/rateLimit");
  return {
    enforceRateLimit: (action, subjectId, limit, now) =>
      enforceRateLimit(action, subjectId, { ...limit, maxCount: 0 }, now),
  };
});

const ID = "someId";
const MEDIA_KEY = `${ID}/${"a".repeat(20)}`;
const EMAIL = "maya@unsupported.example";
/** Longer than the longest field, the audio of a voice note. It is also valid base64. */
const OVERSIZED_TEXT = "a".repeat(4_000_004);

/** A well-formed input of each callable, with every field that it accepts. */
const INPUTS: Record<string, Record<string, unknown>> = {
  acceptFriendship: { userId: ID },
  addGroupMembers: { conversationId: ID, userIds: [ID] },
  answerCall: { callId: ID },
  askAssistant: { exchangeId: ID, question: "What is on tonight?" },
  cancelPlan: { planId: ID },
  checkHandle: { handle: "maya" },
  claimDailyOpen: {},
  claimHandle: { displayName: "Maya Chen", handle: "maya", faculty: "Law", language: "en" },
  clearAssistantHistory: {},
  createGroup: { requestId: "a".repeat(20), title: "Flat 12", userIds: [ID] },
  declineCall: { callId: ID },
  deleteAccount: { isConfirmed: true },
  joinPlan: { planId: ID },
  leaveCall: { callId: ID, joinId: ID },
  leaveGroup: { conversationId: ID },
  leavePlan: { planId: ID },
  markNotificationsRead: { upTo: 1 },
  openDirectConversation: { userId: ID },
  promoteGroupMember: { conversationId: ID, userId: ID },
  refreshCall: { callId: ID },
  registerDevice: { publicKey: `${"A".repeat(43)}=`, name: "iPhone 17", replacedDeviceId: ID },
  registerPushToken: { platform: "ios", token: "token" },
  removeAttendee: { planId: ID, userId: ID },
  removeComment: { postId: ID, commentId: ID },
  removeFriendship: { userId: ID },
  removeGroupMember: { conversationId: ID, userId: ID },
  removeOwnMedia: { key: MEDIA_KEY },
  renameGroup: { conversationId: ID, title: "Flat 12" },
  requestCode: { email: EMAIL, language: "en" },
  requestFriendship: { userId: ID },
  resolveReports: { targetType: "comment", targetId: ID, parentId: ID, decision: "dismiss" },
  revokeDevice: { deviceId: ID },
  searchUsers: { text: "maya" },
  signMediaUpload: { objectKey: `${MEDIA_KEY}/full-0`, byteCount: 1 },
  startCall: { conversationId: ID, kind: "audio" },
  translateVoiceNote: { audioBase64: "AAAA", targetLanguage: "en" },
  updateLastSeen: {},
  verifyCode: { email: EMAIL, code: "123456" },
};

const callables = Object.fromEntries(
  Object.entries(createFunctions(createDevFunctionServices())).filter(
    ([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger,
  ),
);

let caller: TestUser;

beforeAll(async () => {
  caller = (await createTestCampus()).maya;
});

function createOversizedValue(value: unknown): unknown {
  if (Array.isArray(value)) return Array(1000).fill(value[0]);
  return typeof value === "number" ? Number.MAX_VALUE : OVERSIZED_TEXT;
}

it("has an input for every exported callable", () => {
  expect(Object.keys(INPUTS)).toEqual(Object.keys(callables).sort());
});

describe.each(Object.entries(INPUTS))("%s", (name, input) => {
  /** Replaces one field at a time. An input that has no fields gets one. */
  async function listAcceptedFields(replaceValue: (value: unknown) => unknown): Promise<string[]> {
    const fields = Object.keys(input);
    const acceptedFields: string[] = [];
    for (const field of fields.length > 0 ? fields : ["unknownField"]) {
      const changedInput = { ...input, [field]: replaceValue(input[field]) };
      const reason = await runCallable(callables[name], caller, changedInput).catch(
        getFailureReason,
      );
      if (reason !== "invalidInput") acceptedFields.push(field);
    }
    return acceptedFields;
  }

  it("refuses an input that is not an object", async () => {
    await expect(runCallable(callables[name], caller, "text")).rejects.toMatchObject(
      matchRefusal("invalidInput"),
    );
  });

  it("refuses the wrong type in each field", async () => {
    expect(await listAcceptedFields(() => ({ nested: true }))).toEqual([]);
  });

  it("refuses an oversized value in each field", async () => {
    expect(await listAcceptedFields(createOversizedValue)).toEqual([]);
  });

  it("refuses a well-formed input past its rate limit", async () => {
    await expect(runCallable(callables[name], caller, input)).rejects.toMatchObject(
      matchRefusal("rateLimited"),
    );
  });
});
