import { addDoc, collection, onSnapshot, query, Timestamp, where } from "firebase/firestore";
import { z } from "zod";
import type { Call, Participant } from "@domain/calls/call";
import { signalSchema, type Signal } from "@domain/calls/signal";
import { decodeUtf8, encodeUtf8 } from "@domain/encoding";
import { DAY_MS } from "@domain/time";
import { openSealed, sealForDevices } from "@/services/crypto/sealing";
import type { Session } from "@/services/session/session";

const sealedSignalSchema = z.object({
  sequence: z.number(),
  ciphertext: z.string(),
  wrappedKey: z.string(),
});
type SealedSignal = z.infer<typeof sealedSignalSchema>;

/** The call, this device's place in it, and the participant at the other end. */
export interface LinkEnds {
  call: Pick<Call, "id" | "startedAt">;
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
 * Exchanges encrypted signals with one participant, in order. Each is bound to its link and
 * sequence number, so one that was altered, replayed or moved is dropped.
 */
export function openSignalChannel(
  session: Session,
  { call, ownJoinId, peer }: LinkEnds,
  onSignal: (signal: Signal) => void,
): SignalChannel {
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
    if (sequence <= receivedSequence) return;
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
