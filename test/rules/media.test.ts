import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { createPostFields } from "@domain/feed/post";
import { mediaReferenceSchema } from "@domain/media/mediaReference";
import { getRuleDecision } from "../support/audienceCampus";
import { connectAs } from "../support/clients";
import { createTestCampus, createTestId } from "../support/factories";
import { createTestMediaReference } from "../support/mediaFactories";

const VIDEO = { kind: "video", mimeType: "video/mp4" };

let maya;
let tomas;
beforeAll(async () => {
  ({ maya, tomas } = await createTestCampus());
});

function postMedia(media) {
  const fields = createPostFields(maya, { text: "", media, isStory: false, audience: "friends" });
  const post = doc(connectAs(maya), "posts", createTestId());
  return getRuleDecision(setDoc(post, { ...fields, createdAt: serverTimestamp() }));
}

it("allows ten references in one post", async () => {
  const media = Array.from({ length: 10 }, () => createTestMediaReference(maya));

  expect(await postMedia(media)).toBe("allows");
});

it("denies a reference to another user's upload", async () => {
  expect(await postMedia([createTestMediaReference(tomas)])).toBe("denies");
});

it("denies an extra field", async () => {
  expect(await postMedia([createTestMediaReference(maya, { note: "x" })])).toBe("denies");
});

// A value that the rules allow and the schema refuses would break every reader of the document.
it.each([
  ["allows", "no placeholder", { placeholder: null }],
  ["allows", "every symbol in a placeholder", { placeholder: "L#$%*+,-.:;=?@[]^_{|}~aZ0123" }],
  ["allows", "a whole duration", { ...VIDEO, durationSec: 60, partCount: 32 }],
  ["allows", "a fractional duration", { ...VIDEO, durationSec: 12.3456789012 }],
  ["allows", "a duration under a millisecond", { ...VIDEO, durationSec: 0.0001 }],
  ["denies", "a negative duration", { ...VIDEO, durationSec: -1 }],
  ["denies", "a duration over the limit", { ...VIDEO, durationSec: 999.5 }],
  ["denies", "a duration as text", { ...VIDEO, durationSec: "12" }],
  ["denies", "a width as text", { width: "12" }],
  ["denies", "a fractional height", { height: 1.5 }],
  ["denies", "a five-digit width", { width: 10_000 }],
  ["denies", "no parts", { partCount: 0 }],
  ["denies", "too many parts", { partCount: 33 }],
  ["denies", "an unknown type", { mimeType: "text/html" }],
  ["denies", "a short decryption key", { decryptionKey: "AAAA" }],
  ["denies", "the text null as a placeholder", { placeholder: "null" }],
  ["denies", "a quote in a placeholder", { placeholder: `L${'"'.repeat(27)}` }],
  ["denies", "a list as a placeholder", { placeholder: [] }],
  ["denies", "a list as a type", { mimeType: ["image/jpeg"] }],
])("%s %s, as the schema does", async (expectedDecision, _, overrides) => {
  const reference = createTestMediaReference(maya, overrides);
  const schemaDecision = mediaReferenceSchema.safeParse(reference).success ? "allows" : "denies";

  expect([await postMedia([reference]), schemaDecision]).toEqual([
    expectedDecision,
    expectedDecision,
  ]);
});
