import fc from "fast-check";
import { createLineSchema, createTextSchema } from "./schemas";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

it("counts a family emoji as one character", () => {
  expect(createTextSchema(80).safeParse(FAMILY_EMOJI.repeat(80)).success).toBe(true);
});

it("refuses one grapheme more than the limit", () => {
  expect(createTextSchema(80).safeParse(FAMILY_EMOJI.repeat(81)).error.issues).toMatchObject([
    { message: "tooLong" },
  ]);
});

it("accepts no text that is longer than the rules allow", () => {
  const combiningTexts = fc.nat(100).map((markCount) => `a${"\u0301".repeat(markCount)}`);

  fc.assert(
    fc.property(
      combiningTexts,
      (text) => createTextSchema(2).safeParse(text).success === text.length <= 32,
    ),
    { seed: 1 },
  );
});

it.each(["a\nb", "a\u2028b", "a\u0000b"])("refuses %j as a line", (text) => {
  expect(createLineSchema(10).safeParse(text).error.issues).toMatchObject([
    { message: "singleLine" },
  ]);
});
