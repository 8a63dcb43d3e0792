import type { StoreApi } from "zustand/vanilla";
import type { CallMedia } from "@/services/calls/CallTransport";
import { getFailureReason } from "@/services/firebase/failureReason";
import type { CallView } from "./callView";

export interface CallControls {
  toggleMute(): void;
  toggleSpeaker(): void;
  /** A failure goes to `cameraFailureReason`, and the call continues. */
  toggleCamera(): Promise<void>;
  flipCamera(): Promise<void>;
}

export function createCallControls(media: CallMedia, store: StoreApi<CallView>): CallControls {
  let isCameraBusy = false;

  async function changeCamera(applyChange: (view: CallView) => Promise<Partial<CallView>>) {
    if (isCameraBusy) return;
    isCameraBusy = true;
    try {
      const changes = await applyChange(store.getState());
      if (!store.getState().end) store.setState({ ...changes, cameraFailureReason: null });
    } catch (error) {
      store.setState({ cameraFailureReason: getFailureReason(error) });
    } finally {
      isCameraBusy = false;
    }
  }

  return {
    toggleMute() {
      const isMuted = !store.getState().isMuted;
      media.setMuted(isMuted);
      store.setState({ isMuted });
    },
    toggleSpeaker() {
      const isSpeakerOn = !store.getState().isSpeakerOn;
      media.setSpeakerOn(isSpeakerOn);
      store.setState({ isSpeakerOn });
    },
    toggleCamera: () =>
      changeCamera(async ({ selfVideoSource }) => {
        if (selfVideoSource === null) return { selfVideoSource: await media.startCamera() };
        media.stopCamera();
        return { selfVideoSource: null };
      }),
    flipCamera: () =>
      changeCamera(async ({ isFrontCamera }) => {
        await media.setFrontCamera(!isFrontCamera);
        return { isFrontCamera: !isFrontCamera };
      }),
  };
}
