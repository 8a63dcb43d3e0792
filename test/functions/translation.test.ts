import {
  MAX_TRANSLATION_AUDIO_BYTES,
  MAX_TRANSLATIONS_PER_DAY,
} from "@domain/translation/callables";
import { findAccount } from "../../functions/src/core/accounts";
import { createTranslationFunctions } from "../../functions/src/translation";
import { runWithinDailyLimit } from "../../functions/src/translation/dailyLimit";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestUniversity, createTestUser, suspendTestUser } from "../support/factories";

const TRANSLATION = { text: "Bring a jacket.", sourceLanguage: "es" };
const AUDIO = Buffer.from("audio-bytes");
const INPUT = { audioBase64: AUDIO.toString("base64"), targetLanguage: "en" };

let maya;
let translateAudio;

beforeEach(async () => {
  maya = await createTestUser(await createTestUniversity());
  translateAudio = jest.fn(async () => TRANSLATION);
});

function translateVoiceNote(input = INPUT, voiceTranslator = { translateAudio }) {
  const functions = createTranslationFunctions({ voiceTranslator });
  return runCallable(functions.translateVoiceNote, maya, input);
}

it("gives the audio and the target language to the translator", async () => {
  expect(await translateVoiceNote({ ...INPUT, targetLanguage: "fr" })).toEqual(TRANSLATION);
  expect(translateAudio).toHaveBeenCalledWith(AUDIO, "fr");
});

it("translates for a suspended user, who can still read", async () => {
  await suspendTestUser(maya);

  expect(await translateVoiceNote()).toEqual(TRANSLATION);
});

it("accepts audio of the maximum size", async () => {
  const audioBase64 = Buffer.alloc(MAX_TRANSLATION_AUDIO_BYTES).toString("base64");

  expect(await translateVoiceNote({ ...INPUT, audioBase64 })).toEqual(TRANSLATION);
});

it.each([
  [
    "oversized audio",
    { audioBase64: Buffer.alloc(MAX_TRANSLATION_AUDIO_BYTES + 1).toString("base64") },
  ],
  ["empty audio", { audioBase64: "" }],
  ["audio that is not base64", { audioBase64: "not base64!" }],
  ["an unsupported language", { targetLanguage: "de" }],
])("refuses %s", async (_name, overrides) => {
  await expect(translateVoiceNote({ ...INPUT, ...overrides })).rejects.toMatchObject(
    matchRefusal("invalidInput"),
  );
});

it("is unavailable when no translator is configured", async () => {
  await expect(translateVoiceNote(INPUT, null)).rejects.toMatchObject(matchRefusal("unavailable"));
});

it("is unavailable when the translator fails", async () => {
  translateAudio.mockRejectedValue(new Error("status 500"));

  await expect(translateVoiceNote()).rejects.toMatchObject(matchRefusal("unavailable"));
});

describe("daily limit", () => {
  // London is on UTC+1, so these are one minute before and after its midnight.
  const BEFORE_MIDNIGHT = Date.UTC(2027, 5, 1, 22, 59);
  const AFTER_MIDNIGHT = Date.UTC(2027, 5, 1, 23, 1);

  async function translateAt(now) {
    return runWithinDailyLimit(await findAccount(maya.userId), now, translateAudio);
  }

  async function translateRepeatedly(count) {
    for (let index = 0; index < count; index += 1) await translateAt(BEFORE_MIDNIGHT);
  }

  it("refuses a translation past the limit", async () => {
    await translateRepeatedly(MAX_TRANSLATIONS_PER_DAY);

    await expect(translateAt(BEFORE_MIDNIGHT)).rejects.toMatchObject(
      matchRefusal("translationLimit"),
    );
  });

  it("does not count a failed translation", async () => {
    await translateRepeatedly(MAX_TRANSLATIONS_PER_DAY - 1);
    translateAudio.mockRejectedValueOnce(new Error("status 500"));
    await translateAt(BEFORE_MIDNIGHT).catch(() => undefined);

    expect(await translateAt(BEFORE_MIDNIGHT)).toEqual(TRANSLATION);
  });

  it("resets at the university's midnight", async () => {
    await translateRepeatedly(MAX_TRANSLATIONS_PER_DAY);

    expect(await translateAt(AFTER_MIDNIGHT)).toEqual(TRANSLATION);
  });
});
