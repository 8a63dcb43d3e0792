import fc from "fast-check";
import nacl from "tweetnacl";
import { decryptContent } from "@domain/chats/contentCipher";
import { decodePayload, decryptPayload, encodePayload } from "@domain/chats/payload";
import { decodeBase64, encodeBase64, encodeUtf8 } from "@domain/encoding";
import { createEnvelope, unwrapContentKey } from "./envelope";
import { createKeyring } from "./keyring";

const OPTIONS = { seed: 1 };
const CONTEXT = "conversations/flat/messages/m1/maya";

function createTestKeyring(deviceId) {
  const { publicKey, secretKey } = nacl.box.keyPair();
  return createKeyring({ deviceId, publicKey: encodeBase64(publicKey), secretKey });
}

const maya = createTestKeyring("maya");
const tomas = createTestKeyring("tomas");
const priya = createTestKeyring("priya");
const members = { maya, tomas, priya };

function sealText(text = "Meet at noon") {
  return createEnvelope(maya, CONTEXT, encodePayload({ kind: "text", text }), members);
}

function openEnvelope(keyring, envelope, context = CONTEXT) {
  const contentKey = unwrapContentKey(keyring, context, envelope);
  return contentKey && decryptContent(envelope.ciphertext, contentKey);
}

function flipBit(base64, bitIndex) {
  const bytes = decodeBase64(base64);
  bytes[(bitIndex >> 3) % bytes.length] ^= 1 << (bitIndex % 8);
  return encodeBase64(bytes);
}

it("gives every recipient, the sender included, the text that was sealed", () => {
  const texts = fc.string({ unit: "grapheme", maxLength: 300 }).map((text) => `<${text}>`);
  fc.assert(
    fc.property(texts, fc.constantFrom(maya, tomas, priya), (text, reader) => {
      expect(decodePayload(openEnvelope(reader, sealText(text)))).toEqual({ kind: "text", text });
    }),
    OPTIONS,
  );
});

it("does not open for a device that is not a recipient, even with a recipient's wrapped key", () => {
  expect(openEnvelope(createTestKeyring("tomas"), sealText())).toBeNull();
});

it("rejects a ciphertext with any bit changed", () => {
  const envelope = sealText();
  fc.assert(
    fc.property(fc.nat(2000), (bitIndex) => {
      const ciphertext = flipBit(envelope.ciphertext, bitIndex);
      expect(openEnvelope(tomas, { ...envelope, ciphertext })).toBeNull();
    }),
    OPTIONS,
  );
});

it("rejects arbitrary text as a wrapped key without throwing", () => {
  const envelope = sealText();
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.base64String()), (wrappedKey) => {
      expect(openEnvelope(tomas, { ...envelope, wrappedKeys: { tomas: wrappedKey } })).toBeNull();
    }),
    OPTIONS,
  );
});

it.each([
  ["replayed under another message id", "conversations/flat/messages/m2/maya"],
  ["replayed in another conversation", "conversations/team/messages/m1/maya"],
  ["attributed to another user", "conversations/flat/messages/m1/priya"],
])("rejects an envelope that is %s", (_, context) => {
  expect(openEnvelope(tomas, sealText(), context)).toBeNull();
});

it("rejects an envelope that is attributed to another device", () => {
  const envelope = { ...sealText(), senderDeviceId: "priya", senderPublicKey: priya.publicKey };

  expect(openEnvelope(tomas, envelope)).toBeNull();
});

it("rejects an envelope that is reflected to its sender as the recipient's", () => {
  const original = sealText();
  const wrappedKeys = { maya: original.wrappedKeys.tomas };
  const envelope = {
    ...original,
    senderDeviceId: "tomas",
    senderPublicKey: tomas.publicKey,
    wrappedKeys,
  };

  expect(openEnvelope(maya, envelope)).toBeNull();
});

it("rejects other content that a group member encrypted under the sender's content key", () => {
  const envelope = sealText();
  const contentKey = unwrapContentKey(priya, CONTEXT, envelope);
  const nonce = nacl.randomBytes(nacl.secretbox.nonceLength);
  const forgery = nacl.secretbox(
    encodePayload({ kind: "text", text: "It's off" }),
    nonce,
    contentKey,
  );
  const ciphertext = encodeBase64(new Uint8Array([...nonce, ...forgery]));

  expect(openEnvelope(tomas, { ...envelope, ciphertext })).toBeNull();
});

it("lets the holder of one content key read that message and no other", () => {
  const [reported, other] = [sealText("Reported"), sealText("Other")];
  const contentKey = encodeBase64(unwrapContentKey(tomas, CONTEXT, reported));

  expect(decryptPayload(reported.ciphertext, contentKey)).toEqual({
    kind: "text",
    text: "Reported",
  });
  expect(decryptPayload(other.ciphertext, contentKey)).toBeNull();
});

it("does not decode a payload of an unknown version", () => {
  const payload = { version: 2, content: { kind: "text", text: "Hello" } };

  expect(decodePayload(encodeUtf8(JSON.stringify(payload)))).toBeNull();
});
