import fc from "fast-check";
import { closeBoldSpan, parseAnswer, splitBoldSpans, toPlainText } from "./answerBlocks";

it.each([
  ["## Tonight", { type: "heading", text: "Tonight" }],
  ["- Bring a jacket", { type: "listItem", marker: "•", text: "Bring a jacket" }],
  ["2. Book a room", { type: "listItem", marker: "2.", text: "Book a room" }],
  ["[plan:sport] Sunrise run", { type: "planIdea", category: "sport", text: "Sunrise run" }],
  ["[plan:picnic] Picnic", { type: "planIdea", category: "other", text: "Picnic" }],
  ["<b>hi</b>", { type: "paragraph", text: "<b>hi</b>" }],
])("parses %j", (line, expectedBlock) => {
  expect(parseAnswer(line)).toEqual([expectedBlock]);
});

it("keeps an unpaired ** as text", () => {
  expect(splitBoldSpans("2**8 is 256")).toEqual([{ text: "2**8 is 256", isBold: false }]);
});

it.each([
  ["- **Night ", "- **Night**"],
  ["- **Night walk*", "- **Night walk**"],
  ["- **", "- "],
  ["**Quiz** at", "**Quiz** at"],
  ["2**8", "2**8"],
])("shows the unfinished answer %j as %j", (partialAnswer, expectedAnswer) => {
  expect(closeBoldSpan(partialAnswer)).toBe(expectedAnswer);
});

it("loses no character when it splits bold spans", () => {
  const texts = fc.array(fc.constantFrom("**", "*", "a", " ")).map((parts) => parts.join(""));
  const restoreMarkup = (span) => (span.isBold ? `**${span.text}**` : span.text);

  fc.assert(
    fc.property(texts, (text) => splitBoldSpans(text).map(restoreMarkup).join("") === text),
    { seed: 1 },
  );
});

it("removes the markup for the clipboard", () => {
  expect(toPlainText("- **Quiz** at eight\n[plan:party] Quiz night")).toBe(
    "• Quiz at eight\nQuiz night",
  );
});
