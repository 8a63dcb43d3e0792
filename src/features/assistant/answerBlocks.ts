import { planCategorySchema, type PlanCategory } from "@domain/plans/plan";

export type AnswerBlock =
  | { type: "paragraph" | "heading"; text: string }
  | { type: "listItem"; marker: string; text: string }
  | { type: "planIdea"; category: PlanCategory; text: string };

function parseLine(line: string): AnswerBlock {
  const [, category, title] = /^(?:[-*] )?\[plan:(\w+)\]\s*(.+)/.exec(line) ?? [];
  if (title) {
    return {
      type: "planIdea",
      category: planCategorySchema.catch("other").parse(category),
      text: title.replaceAll("**", ""),
    };
  }
  const [, heading] = /^#{1,6} (.+)/.exec(line) ?? [];
  if (heading) return { type: "heading", text: heading };
  const [, number, item] = /^(?:[-*]|(\d+\.)) (.+)/.exec(line) ?? [];
  if (item) return { type: "listItem", marker: number ?? "•", text: item };
  return { type: "paragraph", text: line };
}

/** Splits an answer by the line formats that the system prompt allows. Any other line stays as text. */
export function parseAnswer(answer: string): AnswerBlock[] {
  return answer
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

/** Splits at `**bold**`. An unpaired `**`, as in `2**8`, stays as text. */
export function splitBoldSpans(text: string): { text: string; isBold: boolean }[] {
  return text
    .split(/\*\*(\S(?:.*?\S)?)\*\*/)
    .map((span, index) => ({ text: span, isBold: index % 2 === 1 }));
}

/** Closes the `**bold` that an unfinished answer ends in, so that its markup never shows. */
export function closeBoldSpan(partialAnswer: string): string {
  return partialAnswer.replace(/(^|\s)\*\*([^*\n]*)\*?$/, (_, space: string, text: string) =>
    text.trim() === "" ? space : `${space}**${text.trim()}**`,
  );
}

/** The answer without its markup, for the clipboard. */
export function toPlainText(answer: string): string {
  return parseAnswer(answer)
    .map((block) => {
      const text = splitBoldSpans(block.text)
        .map((span) => span.text)
        .join("");
      return block.type === "listItem" ? `${block.marker} ${text}` : text;
    })
    .join("\n");
}
