import { httpsCallable } from "firebase/functions";
import type { z } from "zod";
import { askAssistantContract } from "@domain/assistant/assistant";
import { Failure } from "@domain/failure";
import type { Session } from "@/services/session/session";

type Question = z.input<typeof askAssistantContract.input>;

/** Calls `onChunk` with each part of the answer. Rejects unless the server finished the answer. */
export async function streamAnswer(
  session: Session,
  question: Question,
  signal: AbortSignal,
  onChunk: (chunk: string) => void,
): Promise<void> {
  const callable = httpsCallable<Question, unknown, string>(
    session.services.firebase.functions,
    askAssistantContract.name,
  );
  const { stream, data } = await callable.stream(question, { signal });
  // `data` rejects with the error that `stream` throws, and never settles if the response just ends.
  let hasResult = false;
  data.then(
    () => (hasResult = true),
    () => undefined,
  );
  for await (const chunk of stream) onChunk(chunk);
  if (!hasResult)
    throw new Failure("unavailable", `${askAssistantContract.name} ended without a result`);
}
