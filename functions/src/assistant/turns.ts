import { Timestamp } from "firebase-admin/firestore";
import { assistantTurnSchema, type AssistantTurn } from "@domain/assistant/assistant";
import { parseDocument } from "@domain/documents";
import { firestore } from "../core/firebase";

const CONTEXT_TURN_COUNT = 12;

export function getTurnCollection(userId: string) {
  return firestore.collection(`accounts/${userId}/assistantTurns`);
}

/** The turns that the model is given, oldest first. */
export async function listRecentTurns(userId: string): Promise<AssistantTurn[]> {
  const turns = await getTurnCollection(userId)
    .orderBy("createdAt", "desc")
    .limit(CONTEXT_TURN_COUNT)
    .get();
  return turns.docs.map((snapshot) => parseDocument(assistantTurnSchema, snapshot)).reverse();
}

interface Exchange {
  exchangeId: string;
  question: string;
  answer: string;
  isComplete: boolean;
  askedAt: number;
}

export async function saveExchange(
  userId: string,
  { exchangeId, question, answer, isComplete, askedAt }: Exchange,
): Promise<void> {
  const turns = [
    { role: "user", text: question, isComplete: true },
    { role: "assistant", text: answer, isComplete },
  ];
  const batch = firestore.batch();
  turns.forEach((turn, index) => {
    const createdAt = Timestamp.fromMillis(askedAt + index);
    batch.set(getTurnCollection(userId).doc(`${exchangeId}-${turn.role}`), {
      ...turn,
      userId,
      exchangeId,
      createdAt,
    });
  });
  await batch.commit();
}
