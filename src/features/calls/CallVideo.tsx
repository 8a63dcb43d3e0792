import { useServices } from "@/hooks/contexts";
import type { VideoViewProps } from "@/services/calls/CallTransport";
import type { PeerView } from "./callView";

/** Null unless the peer's camera is on and its picture can arrive. */
export function getPeerVideoSource(peer: PeerView): string | null {
  return peer.isCameraOn && peer.isConnected ? peer.videoSource : null;
}

export function CallVideo(props: VideoViewProps) {
  const { callTransport } = useServices();
  return <callTransport.VideoView {...props} />;
}
