import { signInWithCustomToken } from "firebase/auth";
import { requestCodeContract, verifyCodeContract } from "@domain/auth/callables";
import { translateVoiceNoteContract } from "@domain/translation/callables";
import { streamAnswer } from "@/features/assistant/streamAnswer";
import { createId } from "@/services/crypto/createId";
import { callFunction } from "@/services/firebase/callFunction";
import { createHttpMediaStore } from "@/services/media/httpMediaStore";
import { readLatestCode } from "../../dev/accounts/inbox";
import { createTestServices, openTestSession } from "../support/clients";
import { createTestCampus, createTestUniversity } from "../support/factories";

import { startReleaseBackend } from "./releaseBackend";

const START_TIMEOUT_MS = 300_000;
/** The loopback model gives this to every completion. A translation must be JSON of this shape. */
const MODEL_CHUNKS = ['{"sourceLanguage":"es",', '"translation":"Bring a jacket"}'];

let backend;

beforeAll(async () => {
  backend = await startReleaseBackend(MODEL_CHUNKS);
  await backend.ready;
}, START_TIMEOUT_MS);

afterAll(() => backend.stop());

async function openReleaseSession() {
  const { maya } = await createTestCampus();
  return openTestSession(maya, createTestServices(undefined, backend.address));
}

it("signs a student in by a mailed code", async () => {
  const { emailDomains } = await createTestUniversity();
  const email = `maya@${emailDomains[0]}`;
  const { firebase } = createTestServices(undefined, backend.address);
  await callFunction(firebase, requestCodeContract, { email });

  const grant = await callFunction(firebase, verifyCodeContract, {
    email,
    code: await readLatestCode(email),
  });

  expect((await signInWithCustomToken(firebase.auth, grant.token)).user.uid).toBe(grant.userId);
});

it("signs an upload that the storage accepts", async () => {
  const session = await openReleaseSession();
  const store = createHttpMediaStore(session.services.firebase, backend.mediaUrl);
  const key = `${session.userId}/${createId()}/full-0`;
  const bytes = new Uint8Array(64).fill(7);

  await store.upload(bytes, key, () => {});

  expect(new Uint8Array(await (await fetch(await store.getUrl(key))).arrayBuffer())).toEqual(bytes);
});

it("streams the model's answer", async () => {
  const session = await openReleaseSession();
  const chunks = [];

  await streamAnswer(
    session,
    { exchangeId: "a", question: "Hi" },
    new AbortController().signal,
    (chunk) => chunks.push(chunk),
  );

  expect(chunks).toEqual(MODEL_CHUNKS);
});

it("translates a voice note", async () => {
  const session = await openReleaseSession();

  const translation = await session.call(translateVoiceNoteContract, {
    audioBase64: "AAAA",
    targetLanguage: "en",
  });

  expect(translation).toEqual({ text: "Bring a jacket", sourceLanguage: "es" });
});
