import type { StoreApi } from "zustand/vanilla";
import type { Call, Participant } from "@domain/calls/call";
import type { Admission } from "@domain/calls/callables";
import type { CallMedia, PeerLink } from "@/services/calls/CallTransport";
import type { Session } from "@/services/session/session";
import type { CallView, PeerView } from "./callView";
import { openSignalChannel, type SignalChannel } from "./signalChannel";

interface PeerMesh {
  /** Connects to participants who joined, and disconnects from those who left. */
  syncParticipants(call: Call): void;
  close(): void;
}

/** Keeps one media link and one signal channel for each other participant, and `store.peers`. */
export function createPeerMesh(
  session: Session,
  media: CallMedia,
  { joinId: ownJoinId, iceServers }: Admission,
  store: StoreApi<CallView>,
): PeerMesh {
  const connections = new Map<string, { link: PeerLink; channel: SignalChannel }>();

  function updatePeer(joinId: string, changes: Partial<PeerView>): void {
    store.setState(({ peers, connectedAt }) => ({
      peers: peers.map((peer) => (peer.joinId === joinId ? { ...peer, ...changes } : peer)),
      connectedAt: connectedAt ?? (changes.isConnected ? Date.now() : null),
    }));
  }

  function sendMediaState(channel: SignalChannel): void {
    const { isMuted, selfVideoSource } = store.getState();
    channel.sendSignal({ type: "mediaState", isMuted, isCameraOn: selfVideoSource !== null });
  }

  function connectPeer(call: Call, peer: Participant): void {
    const { userId, joinId } = peer;
    const view = { isConnected: false, isMuted: false, isCameraOn: false, videoSource: null };
    store.setState(({ peers }) => ({ peers: [...peers, { userId, joinId, ...view }] }));

    const channel = openSignalChannel(session, { call, ownJoinId, peer }, (signal) => {
      if (signal.type !== "mediaState") link.receiveSignal(signal);
      else updatePeer(joinId, { isMuted: signal.isMuted, isCameraOn: signal.isCameraOn });
    });
    sendMediaState(channel);
    const link = media.connectPeer({
      isOfferer: session.userId < userId,
      iceServers,
      sendSignal: channel.sendSignal,
      onConnectionChange: (isConnected) => updatePeer(joinId, { isConnected }),
      onVideoSource: (videoSource) => updatePeer(joinId, { videoSource }),
    });
    connections.set(joinId, { link, channel });
  }

  function disconnectPeer(joinId: string): void {
    const connection = connections.get(joinId);
    connections.delete(joinId);
    store.setState(({ peers }) => ({ peers: peers.filter((peer) => peer.joinId !== joinId) }));
    connection?.channel.close();
    connection?.link.close();
  }

  const unsubscribeFromControls = store.subscribe((view, previous) => {
    if (view.isMuted !== previous.isMuted || view.selfVideoSource !== previous.selfVideoSource) {
      connections.forEach(({ channel }) => sendMediaState(channel));
    }
  });
  const unsubscribeFromNetwork = session.network.subscribe(({ isOnline }) => {
    if (isOnline) connections.forEach(({ link }) => link.restartIce());
  });

  return {
    syncParticipants(call) {
      const peers = call.participants.filter(({ joinId }) => joinId !== ownJoinId);
      for (const joinId of [...connections.keys()]) {
        if (!peers.some((peer) => peer.joinId === joinId)) disconnectPeer(joinId);
      }
      for (const peer of peers) {
        if (!connections.has(peer.joinId)) connectPeer(call, peer);
      }
    },
    close() {
      unsubscribeFromControls();
      unsubscribeFromNetwork();
      [...connections.keys()].forEach(disconnectPeer);
    },
  };
}
