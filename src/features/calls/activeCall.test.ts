import { firestore } from "../../../functions/src/core/firebase";
import { createFakeCallMedia } from "../../../test/fakes/callMedia";
import { createTestCall, readLatestCall } from "../../../test/support/callFactories";
import { createTestDirectChat, createTestGroup } from "../../../test/support/chatFactories";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus, createTestDevice } from "../../../test/support/factories";
import { waitUntil } from "../../../test/support/waitUntil";
import { enterCall } from "./activeCall";
import { openSignalChannel } from "./signalChannel";

async function placeCall(user, conversation) {
  const session = await openTestSession(user);
  const transport = createFakeCallMedia();
  const target = { conversationId: conversation.id, kind: "audio", title: null, partnerId: null };
  const { store, hangUp } = enterCall(session, transport, target);
  return { session, hangUp, hardware: transport.hardware, getView: store.getState };
}

function waitForPeerCount(phone, expectedCount) {
  return waitUntil(() =>
    expect(phone.getView().peers.filter((peer) => peer.isConnected)).toHaveLength(expectedCount),
  );
}

async function connectTwoPhones() {
  const chat = await createTestDirectChat();
  const caller = await placeCall(chat.maya, chat.conversation);
  const callee = await placeCall(chat.tomas, chat.conversation);
  await Promise.all([waitForPeerCount(caller, 1), waitForPeerCount(callee, 1)]);
  return { ...chat, caller, callee };
}

it("connects each of three participants to the other two", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const group = await createTestGroup([maya, tomas, priya]);
  const phones = await Promise.all([maya, tomas, priya].map((user) => placeCall(user, group)));
  await Promise.all(phones.map((phone) => waitForPeerCount(phone, 2)));
});

it("tells the other end of a mute", async () => {
  const { caller, callee } = await connectTwoPhones();
  caller.getView().controls.toggleMute();
  await waitUntil(() => expect(callee.getView().peers).toMatchObject([{ isMuted: true }]));
});

it("releases the microphone at both ends after a hang-up", async () => {
  const { caller, callee } = await connectTwoPhones();
  caller.hangUp();
  expect(caller.hardware.isMicrophoneOpen).toBe(false);
  await waitUntil(() => expect(callee.hardware.isMicrophoneOpen).toBe(false));
});

it("reconnects a participant whose app restarted", async () => {
  const { maya, conversation, callee } = await connectTwoPhones();
  const [{ joinId: earlierJoinId }] = callee.getView().peers;
  await waitForPeerCount(await placeCall(maya, conversation), 1);
  expect(callee.getView().peers.map(({ joinId }) => joinId)).not.toContain(earlierJoinId);
});

it("ends the call on the server when it is hung up before the server has answered", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const caller = await placeCall(maya, conversation);
  await waitUntil(() => expect(caller.getView().controls).not.toBeNull());
  caller.hangUp();
  await waitUntil(async () => expect((await readLatestCall(conversation.id)).state).toBe("missed"));
});

it("does not connect to a participant whose key the conversation does not list", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const group = await createTestGroup([maya, tomas, priya]);
  const unlistedKey = await createTestDevice(tomas);
  const call = await createTestCall(group, [{ ...tomas, publicKey: unlistedKey.publicKey }]);
  const phones = [await placeCall(maya, group), await placeCall(priya, group)];
  await Promise.all(phones.map((phone) => waitForPeerCount(phone, 1)));
  const signals = firestore.collection(`calls/${call.id}/signals`);
  expect((await signals.where("recipientId", "==", tomas.userId).get()).size).toBe(0);
});

describe("signals", () => {
  const OFFER = { type: "offer", sdp: "c=IN IP4 192.0.2.7" };
  const LAST_SIGNAL = { type: "restartRequest" };

  /** Maya has sent `OFFER`, and Tomás has not opened his channel yet. */
  async function sendOffer() {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const call = await createTestCall(conversation, [maya, tomas]);
    const [sender, recipient] = call.participants;
    const openChannel = async (user, own, peer, onSignal) =>
      openSignalChannel(
        await openTestSession(user),
        { call, ownJoinId: own.joinId, peer },
        onSignal,
      );
    const channel = await openChannel(maya, sender, recipient, () => {});
    channel.sendSignal(OFFER);
    const storedOffer = await waitUntil(async () => {
      const { docs } = await firestore.collection(`calls/${call.id}/signals`).get();
      expect(docs).toHaveLength(1);
      return docs[0];
    });

    async function receiveSignals() {
      const signals = [];
      channel.sendSignal(LAST_SIGNAL);
      await openChannel(tomas, recipient, sender, (signal) => signals.push(signal));
      await waitUntil(() => expect(signals).toContainEqual(LAST_SIGNAL));
      return signals;
    }
    return { storedOffer, receiveSignals };
  }

  it("are stored only as ciphertext", async () => {
    const { storedOffer } = await sendOffer();
    const storedBytes = Buffer.from(storedOffer.get("ciphertext"), "base64");
    expect(`${JSON.stringify(storedOffer.data())}${storedBytes}`).not.toContain("192.0.2.7");
  });

  it("arrive once and in order when the server repeats one", async () => {
    const { storedOffer, receiveSignals } = await sendOffer();
    await storedOffer.ref.parent.add(storedOffer.data());
    expect(await receiveSignals()).toEqual([OFFER, LAST_SIGNAL]);
  });

  it("are dropped when the server renumbers them", async () => {
    const { storedOffer, receiveSignals } = await sendOffer();
    await storedOffer.ref.update({ sequence: 9 });
    expect(await receiveSignals()).toEqual([LAST_SIGNAL]);
  });
});
