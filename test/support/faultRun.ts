import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import type { University } from "@domain/accounts/university";
import type { Conversation } from "@domain/chats/conversation";
import { PROVISIONAL_UPDATED_AT } from "@/features/chats/chatMessage";
import { startChatClient, type ChatClient } from "./chatClient";
import { createTestConversation, createTestGroup, deleteStoredMessages } from "./chatFactories";
import { createTestUniversity, createTestUser, type TestUser } from "./factories";

const GROUP_SIZE = 4;
/** The server's copies are counted and deleted after each round, to keep the emulator fast. */
const MESSAGES_PER_ROUND = 5;
const FAULT_DURATION_MS = 150;
const POLL_INTERVAL_MS = 50;

const FAULTS = ["airplaneMode", "droppedConnection", "lostAcknowledgement", "restart"] as const;
type Fault = (typeof FAULTS)[number];

interface FaultRunOptions {
  seed: number;
  /** A multiple of four. Each client is in one direct chat and one group. */
  clientCount: number;
  /** At most 100, so that each chat fits in what a device caches and no history is fetched. */
  messagesPerClient: number;
  /** The share of messages that are sent during a fault, in percent. */
  faultPercentage: number;
  timeoutMs: number;
}

interface Participant {
  user: TestUser;
  client: ChatClient;
  direct: Conversation;
  group: Conversation;
}

interface SentMessage {
  conversationId: string;
  senderId: string;
  text: string;
}

async function createParticipants(university: University): Promise<Participant[]> {
  const createUser = () => createTestUser(university);
  const users = await Promise.all([createUser(), createUser(), createUser(), createUser()]);
  const group = await createTestGroup(users);
  const firstPair = await createTestConversation([users[0], users[1]]);
  const secondPair = await createTestConversation([users[2], users[3]]);
  return Promise.all(
    users.map(async (user, index) => {
      const client = await startChatClient(user);
      return { user, client, group, direct: index < 2 ? firstPair : secondPair };
    }),
  );
}

function createSteps({ messagesPerClient, faultPercentage }: FaultRunOptions, seed: number) {
  const step = fc.record({
    isForGroup: fc.constantFrom(true, false, false),
    fault: fc.oneof(
      { weight: 100 - faultPercentage, arbitrary: fc.constant(null) },
      { weight: faultPercentage, arbitrary: fc.constantFrom(...FAULTS) },
    ),
  });
  return fc.sample(step, { seed, numRuns: messagesPerClient, unbiased: true });
}

async function pollUntil(isDone: () => boolean, deadline: number): Promise<void> {
  while (!isDone() && performance.now() < deadline) await delay(POLL_INTERVAL_MS);
}

/** A restart follows a write whose acknowledgement was lost, which is the hardest case for it. */
async function sendDuringFault(
  participant: Participant,
  fault: Fault,
  send: () => Promise<unknown>,
) {
  const { client, user } = participant;
  if (fault === "airplaneMode") client.setOnline(false);
  else client.proxy.setMode(fault === "droppedConnection" ? "down" : "dropResponses");
  await send();
  await delay(FAULT_DURATION_MS);
  if (fault === "restart") {
    await client.stopClient();
    participant.client = await startChatClient(user, { disk: client.disk });
  } else {
    client.setOnline(true);
  }
}

/** Compares what one device shows with what was sent to one of its conversations. */
function countDefects(client: ChatClient, conversationId: string, allSent: SentMessage[]) {
  const sent = allSent.filter((message) => message.conversationId === conversationId);
  const received = client
    .listMessages(conversationId)
    .filter(({ updatedAt }) => updatedAt !== PROVISIONAL_UPDATED_AT);
  const texts = received.flatMap(({ content }) => (content.kind === "text" ? content.text : []));
  const isInOrder = (senderId: string) => {
    const expectedTexts = sent.filter((item) => item.senderId === senderId).map(({ text }) => text);
    const indexes = expectedTexts.map((text) => texts.indexOf(text)).filter((index) => index >= 0);
    return indexes.every((index, position) => index > (indexes[position - 1] ?? -1));
  };
  return {
    lost: sent.filter(({ text }) => !texts.includes(text)).length,
    duplicated: texts.length - new Set(texts).size,
    reordered: [...new Set(sent.map(({ senderId }) => senderId))].filter((id) => !isInOrder(id))
      .length,
    undecryptable: received.length - texts.length,
  };
}

function listViews(participants: Participant[]) {
  return participants.flatMap(({ client, direct, group }) =>
    [direct, group].map(({ id }) => ({ client, id })),
  );
}

/** Has every client send messages through seeded faults, and counts what went wrong on all devices. */
export async function runWithFaults(options: FaultRunOptions) {
  const deadline = performance.now() + options.timeoutMs;
  const university = await createTestUniversity();
  const groups = Array.from({ length: options.clientCount / GROUP_SIZE }, () =>
    createParticipants(university),
  );
  const participants = (await Promise.all(groups)).flat();
  const conversationIds = new Set(listViews(participants).map(({ id }) => id));
  const sent: SentMessage[] = [];
  let faultCount = 0;
  let storedCount = 0;

  const countQueued = () => participants.flatMap(({ client }) => client.listQueued()).length;
  const sumDefects = (name: keyof ReturnType<typeof countDefects>) =>
    listViews(participants).reduce(
      (sum, { client, id }) => sum + countDefects(client, id, sent)[name],
      0,
    );

  async function playRound(participant: Participant, clientIndex: number, start: number) {
    const steps = createSteps(options, options.seed + clientIndex).slice(
      start,
      start + MESSAGES_PER_ROUND,
    );
    for (const [index, { isForGroup, fault }] of steps.entries()) {
      const conversationId = (isForGroup ? participant.group : participant.direct).id;
      const text = `Message ${start + index} from client ${clientIndex}`;
      const send = () => participant.client.sendText(conversationId, text);
      sent.push({ conversationId, senderId: participant.user.userId, text });
      if (fault) {
        // Without a working connection to break, most faults would hit nothing.
        await pollUntil(() => participant.client.listQueued().length <= 1, deadline);
        faultCount += 1;
      }
      await (fault ? sendDuringFault(participant, fault, send) : send());
    }
  }

  for (let start = 0; start < options.messagesPerClient; start += MESSAGES_PER_ROUND) {
    await Promise.all(
      participants.map((participant, index) => playRound(participant, index, start)),
    );
    await pollUntil(() => countQueued() === 0 && sumDefects("lost") === 0, deadline);
    if (performance.now() >= deadline) break;
    for (const id of conversationIds) storedCount += await deleteStoredMessages(id);
  }

  return {
    sentCount: sent.length,
    storedCount,
    faultCount,
    defects: {
      lost: sumDefects("lost"),
      duplicated: sumDefects("duplicated"),
      reordered: sumDefects("reordered"),
      undecryptable: sumDefects("undecryptable"),
      stuck: countQueued(),
    },
  };
}
