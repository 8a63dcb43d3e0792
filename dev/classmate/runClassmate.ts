import { openHeadlessSession } from "../headless/headlessServices";
import { getSeededIdentity } from "../seed/students";
import { answerCalls } from "./answerCalls";
import { answerMessages } from "./answerMessages";

const CLASSMATE_HANDLE = "priya";
const STEP_DELAY_MS = 1800;

async function runClassmate(): Promise<void> {
  const session = await openHeadlessSession(getSeededIdentity(CLASSMATE_HANDLE));
  answerMessages(session, STEP_DELAY_MS);
  answerCalls(session);
  console.log(`${CLASSMATE_HANDLE} started answering direct messages`);
}

void runClassmate();
