import type { ComponentType } from "react";
import type { CallKind } from "@domain/calls/call";
import type { IceServer } from "@domain/calls/callables";
import type { NegotiationSignal } from "@domain/calls/signal";

export interface PeerOptions {
  /** True at exactly one end of a connection. Only that end makes offers, so none collide. */
  isOfferer: boolean;
  iceServers: IceServer[];
  /** Must deliver every signal, in order, to the other end's `receiveSignal`. */
  sendSignal(signal: NegotiationSignal): void;
  onConnectionChange(isConnected: boolean): void;
  /** Gives the value to pass to `VideoView`. */
  onVideoSource(source: string): void;
}

/** The media connection to one other participant. */
export interface PeerLink {
  receiveSignal(signal: NegotiationSignal): void;
  /** Looks for a new network path. The link also does so by itself when it loses its path. */
  restartIce(): void;
  close(): void;
}

/** The microphone, camera and audio route of one call. It starts unmuted, with the camera off. */
export interface CallMedia {
  connectPeer(options: PeerOptions): PeerLink;
  setMuted(isMuted: boolean): void;
  /** Resolves to the source of the self view. Rejects with the reason `cameraDenied`. */
  startCamera(): Promise<string>;
  stopCamera(): void;
  setFrontCamera(isFront: boolean): Promise<void>;
  setSpeakerOn(isOn: boolean): void;
  /** The tone that a caller hears until someone answers. */
  setRingbackOn(isOn: boolean): void;
  close(): void;
}

export interface VideoViewProps {
  source: string;
  isMirrored?: boolean;
  /** True for a view that overlaps another. */
  isOnTop?: boolean;
}

export interface CallTransport {
  /**
   * A video call starts on the speaker unless a headset is connected. Rejects with the reason
   * `microphoneDenied`.
   */
  openMedia(kind: CallKind): Promise<CallMedia>;
  /** Rings for an incoming call. Returns the function that stops it. */
  startRingtone(): () => void;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
