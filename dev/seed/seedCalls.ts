import { getPairId } from "@domain/friends/relationship";
import { HOUR_MS } from "@domain/time";
import { readConversation, writeSystemMessage } from "./chatWriters";

export async function seedCalls(now: number): Promise<void> {
  const conversation = await readConversation(getPairId("maya", "jonas"));
  await writeSystemMessage(
    conversation,
    "jonas",
    { type: "call", callKind: "audio", outcome: "missed", durationSec: null },
    { id: "call-jonas", sentAt: now - 25 * HOUR_MS },
  );
}
