import InCallManager from "react-native-incall-manager";
import {
  mediaDevices,
  MediaStream,
  permissions,
  RTCPeerConnection,
  type MediaStreamTrack,
} from "react-native-webrtc";
import type { CallKind } from "@domain/calls/call";
import { Failure } from "@domain/failure";
import { startBackgroundAudio } from "./backgroundAudio";
import type { CallMedia, PeerLink, PeerOptions } from "./CallTransport";
import { startNegotiation, type LocalTracks, type Negotiation } from "./negotiation";

/** Each phone encodes its video once for every other participant, so the picture stays modest. */
const CAMERA_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };

/** react-native-webrtc implements the standard API, and declares types of its own for it. */
function castWebRtcType<Target>(value: unknown): Target {
  return value as Target;
}

async function assertPermission(name: "microphone" | "camera"): Promise<void> {
  if (!(await permissions.request({ name }))) {
    throw new Failure(`${name}Denied`, `the ${name} permission was denied`);
  }
}

function getCameraConstraints(isFront: boolean) {
  return { ...CAMERA_CONSTRAINTS, facingMode: isFront ? "user" : "environment" };
}

export async function openWebRtcMedia(kind: CallKind): Promise<CallMedia> {
  await assertPermission("microphone");
  const microphone = await mediaDevices.getUserMedia({ audio: true });
  const stopBackgroundAudio = await startBackgroundAudio().catch((error: unknown) => {
    microphone.release();
    throw error;
  });
  InCallManager.start({ media: kind });

  const localTracks: LocalTracks = {
    audio: castWebRtcType(microphone.getTracks()[0]),
    video: null,
  };
  const negotiations = new Set<Negotiation>();
  let camera: MediaStream | null = null;
  let isFrontCamera = true;
  let isRingbackOn = false;
  let isClosed = false;

  function connectPeer({ iceServers, onVideoSource, ...options }: PeerOptions): PeerLink {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    const remoteVideo = new MediaStream();
    const negotiation = startNegotiation(castWebRtcType(connection), {
      ...options,
      localTracks,
      onVideoTrack(track) {
        remoteVideo.addTrack(castWebRtcType<MediaStreamTrack>(track));
        onVideoSource(remoteVideo.toURL());
      },
    });
    negotiations.add(negotiation);
    return {
      ...negotiation,
      close() {
        negotiations.delete(negotiation);
        remoteVideo.release(false);
        negotiation.close();
      },
    };
  }

  function setCameraEnabled(isEnabled: boolean): void {
    // Disabling a local video track also stops the capture, so the camera indicator goes off.
    if (localTracks.video) localTracks.video.enabled = isEnabled;
    InCallManager.setKeepScreenOn(isEnabled || kind === "video");
  }

  async function startCamera(): Promise<string> {
    await assertPermission("camera");
    camera ??= await mediaDevices.getUserMedia({ video: getCameraConstraints(isFrontCamera) });
    if (isClosed) {
      camera.release();
      throw new Failure("callOver", "the call ended while the camera was opening");
    }
    localTracks.video = castWebRtcType(camera.getTracks()[0]);
    setCameraEnabled(true);
    negotiations.forEach((negotiation) => negotiation.updateTracks());
    return camera.toURL();
  }

  return {
    connectPeer,
    startCamera,
    stopCamera: () => setCameraEnabled(false),
    async setFrontCamera(isFront) {
      await localTracks.video?.applyConstraints(getCameraConstraints(isFront));
      isFrontCamera = isFront;
    },
    setMuted(isMuted) {
      localTracks.audio.enabled = !isMuted;
    },
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
    setRingbackOn(isOn) {
      if (isOn === isRingbackOn) return;
      isRingbackOn = isOn;
      if (isOn) InCallManager.startRingback("_DTMF_");
      else InCallManager.stopRingback();
    },
    close() {
      isClosed = true;
      microphone.release();
      camera?.release();
      InCallManager.stopRingback();
      InCallManager.stop();
      stopBackgroundAudio();
    },
  };
}
