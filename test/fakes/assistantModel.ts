import { setTimeout as delay } from "node:timers/promises";
import type { AssistantModel } from "../../functions/src/assistant/AssistantModel";

const WORD_INTERVAL_MS = 15;
const STAND_IN_NOTE = "I'm a stand-in for the real assistant, so I know only a few answers.";

function listPlans(systemPrompt: string): string {
  const plans: { title: string; start: string; place: string }[] = JSON.parse(
    /^Upcoming plans: (.*)$/m.exec(systemPrompt)?.[1] ?? "[]",
  );
  if (plans.length === 0)
    return "Nothing is planned yet, so the evening is yours.\n[plan:party] Board game night";
  const lines = plans
    .slice(0, 3)
    .map(({ title, start, place }) => `- **${title}**, ${start}, ${place}`);
  return `Here's what's coming up on campus:\n${lines.join("\n")}`;
}

function composeAnswer(question: string, systemPrompt: string): string {
  if (/\bwho (is|was|hosts)|where does .* live|identify/i.test(question)) {
    return "I can't help to identify or find other students.";
  }
  if (/tonight|noche|ce soir|what's on/i.test(question)) return listPlans(systemPrompt);
  if (/r[eé]vision|study|estudio|exam/i.test(question)) {
    return `Try this rhythm:
1. **Monday to Wednesday:** one hard topic each morning.
2. **Thursday:** a past paper against the clock.
3. **Friday:** explain your weakest topic to someone.
[plan:study] Past paper session`;
  }
  return `Three ideas that cost next to nothing:
- **Potluck:** everyone brings one dish.
- **Night walk** up to the observatory.
- **Quiz** in the common room, losers wash up.
[plan:party] Friday potluck
[plan:event] Common room quiz`;
}

/**
 * Streams a canned answer word by word. A question that contains "simulate an outage" fails before
 * the answer, and one that contains "simulate a broken stream" fails half-way.
 */
export function createFakeAssistantModel(): AssistantModel {
  return {
    async *streamAnswer(messages, signal) {
      const question = messages.at(-1)?.content ?? "";
      if (question.includes("simulate an outage")) throw new Error("simulated outage");
      const words =
        `${composeAnswer(question, messages[0]?.content ?? "")}\n${STAND_IN_NOTE}`.split(/(?<= )/);
      for (const [index, word] of words.entries()) {
        if (question.includes("simulate a broken stream") && index > words.length / 2) {
          throw new Error("simulated broken stream");
        }
        yield word;
        await delay(WORD_INTERVAL_MS, undefined, { signal });
      }
    },
  };
}
