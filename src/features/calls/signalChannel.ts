import { addDoc, collection, onSnapshot, query, Timestamp, where } from "firebase/firestore";
import { z } from "zod";
import type { Call, Participant } from "@domain/calls/call";
import { signalSchema, type Signal } from "@domain/calls/signal";
import type { Conversation } from "@domain/chats/conversation";
import { decodeUtf8, encodeUtf8 } from "@domain/encoding";
import { DAY_MS } from "@domain/time";
import { fetchConversation, getConversationList } from "@/features/chats/conversations";
import { openSealed, sealForDevices } from "@/services/crypto/sealing";
import type { Session } from "@/services/session/session";

const sealedSignalSchema = z.object({
  sequence: z.number(),
  ciphertext: z.string(),
  wrappedKey: z.string(),
});
type SealedSignal = z.infer<typeof sealedSignalSchema>;

/** The call, this device's join, and the participant at the other end. */
interface LinkEnds {
  call: Pick<Call, "id" | "conversationId" | "startedAt">;
  ownJoinId: string;
  peer: Participant;
}

export interface SignalChannel {
  sendSignal(signal: Signal): void;
  close(): void;
}

function parseSignal(plaintext: Uint8Array): Signal | null {
  try {
    return signalSchema.parse(JSON.parse(decodeUtf8(plaintext)));
  } catch {
    return null;
  }
}

/**
 * The safety number and the key-changed notice cover a conversation's keys. Any other key could be
 * the server's own, placed in the middle of the call.
 */
async function hasConversationKey(session: Session, { call, peer }: LinkEnds): Promise<boolean> {
  function listsPeer(conversation: Conversation | null | undefined): boolean {
    const device = conversation?.deviceKeys[peer.deviceId];
    if (!conversation?.memberIds.includes(peer.userId)) return false;
    return device?.userId === peer.userId && device.publicKey === peer.publicKey;
  }
  return (
    listsPeer(getConversationList(session).findById(call.conversationId)) ||
    listsPeer(await fetchConversation(session, call.conversationId).catch(() => null))
  );
}

/**
 * Exchanges encrypted signals with one participant, in order. Each is bound to its link and
 * sequence number, so one that was altered, replayed or moved is dropped.
 */
export function openSignalChannel(
  session: Session,
  ends: LinkEnds,
  onSignal: (signal: Signal) => void,
): SignalChannel {
  const { call, ownJoinId, peer } = ends;
  const isPeerVerified = hasConversationKey(session, ends);
  const signals = collection(session.firestore, "calls", call.id, "signals");
  const outgoingLinkId = `${ownJoinId}_${peer.joinId}`;
  const incomingLinkId = `${peer.joinId}_${ownJoinId}`;
  const getContext = (linkId: string, sequence: number) => `${signals.path}/${linkId}/${sequence}`;
  let sentSequence = 0;
  let receivedSequence = 0;
  let lastSend = Promise.resolve();
  let lastReceive = Promise.resolve();
  let isClosed = false;

  async function writeSignal(signal: Signal): Promise<void> {
    if (!(await isPeerVerified)) return;
    sentSequence += 1;
    const { ciphertext, wrappedKeys } = await sealForDevices(
      session,
      getContext(outgoingLinkId, sentSequence),
      encodeUtf8(JSON.stringify(signal)),
      { [peer.deviceId]: peer },
    );
    if (isClosed) return;
    // Firestore keeps the order of writes, so the next one need not wait for this one. The rules
    // deny a signal only when one of the two has left, which the call's listener reports.
    addDoc(signals, {
      senderId: session.userId,
      recipientId: peer.userId,
      linkId: outgoingLinkId,
      sequence: sentSequence,
      ciphertext,
      wrappedKey: wrappedKeys[peer.deviceId],
      expiresAt: Timestamp.fromMillis(call.startedAt + DAY_MS),
    }).catch(() => {});
  }

  async function readSignal({ sequence, ciphertext, wrappedKey }: SealedSignal): Promise<void> {
    if (sequence <= receivedSequence || !(await isPeerVerified)) return;
    const plaintext = await openSealed(session, getContext(incomingLinkId, sequence), {
      senderDeviceId: peer.deviceId,
      senderPublicKey: peer.publicKey,
      ciphertext,
      wrappedKeys: { [session.deviceId]: wrappedKey },
    });
    const signal = plaintext && parseSignal(plaintext);
    if (!signal || isClosed) return;
    receivedSequence = sequence;
    onSignal(signal);
  }

  const unsubscribe = onSnapshot(
    query(
      signals,
      where("recipientId", "==", session.userId),
      where("linkId", "==", incomingLinkId),
    ),
    (snapshot) => {
      const sealedSignals = snapshot
        .docChanges()
        .map((change) => sealedSignalSchema.parse(change.doc.data()))
        .sort((first, second) => first.sequence - second.sequence);
      for (const sealedSignal of sealedSignals) {
        lastReceive = lastReceive.then(() => readSignal(sealedSignal));
      }
    },
    // Only a revoked device is denied, and its session then closes.
    () => {},
  );

  return {
    sendSignal(signal) {
      lastSend = lastSend.then(() => writeSignal(signal));
    },
    close() {
      isClosed = true;
      unsubscribe();
    },
  };
}
