import { useNavigation } from "@react-navigation/native";
import { useAudioRecorder } from "expo-audio";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Keyboard } from "react-native";
import { useStore } from "zustand";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { getFailureReason } from "@/services/firebase/failureReason";
import { playImpactHaptic } from "@/services/haptics";
import type { AttachHandler } from "./attachmentTypes";
import { useCallGuard } from "./useCallGuard";
import { getVoicePlayback } from "./voicePlayback";
import { createVoiceRecording, RECORDING_OPTIONS } from "./voiceRecording";

/** The voice note that is being recorded in the input bar. Its failures are shown to the user. */
export function useVoiceRecorder(onAttach: AttachHandler) {
  const { t } = useTranslation("attachments");
  const showToast = useToast();
  const navigation = useNavigation();
  const session = useSession();
  const playback = getVoicePlayback(session);
  const runOutsideCall = useCallGuard();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const recording = useMemo(() => createVoiceRecording(recorder, session), [recorder, session]);
  const status = useStore(recording.store, (state) => state.status);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  // Another screen, another app or playing a note stops the recording without losing it.
  useEffect(() => {
    if (status !== "recording") return;
    const stopRecording = () => void recording.stop();
    const unsubscribeFromBlur = navigation.addListener("blur", stopRecording);
    const unsubscribeFromPlayback = playback.store.subscribe(stopRecording);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") stopRecording();
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromPlayback();
      subscription.remove();
    };
  }, [navigation, playback, recording, status]);

  // A layout effect is cleaned up before `useAudioRecorder` releases the recorder.
  useLayoutEffect(() => () => void recording.discard(), [recording]);

  function showFailure(error: unknown): void {
    const reason = getFailureReason(error);
    if (reason === "microphoneDenied") setIsMicrophoneDenied(true);
    else showToast(t(reason === "recordingTooShort" ? "recorder.tooShort" : "recorder.failed"));
  }

  function startRecording(): void {
    Keyboard.dismiss();
    playback.stop();
    playImpactHaptic();
    recording.start().catch(showFailure);
  }

  return {
    store: recording.store,
    status,
    isMicrophoneDenied,
    dismissDenial: () => setIsMicrophoneDenied(false),
    start: () => runOutsideCall(startRecording),
    stop(): void {
      recording.stop().catch(showFailure);
    },
    discard(): void {
      playImpactHaptic();
      recording.discard().catch(showFailure);
    },
    send(): void {
      recording.send(onAttach).catch(showFailure);
    },
  };
}

export type VoiceRecorderControls = ReturnType<typeof useVoiceRecorder>;
