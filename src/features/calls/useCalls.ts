import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import type { Call } from "@domain/calls/call";
import { useServices, useSession } from "@/hooks/contexts";
import { enterCall, getActiveCallStore, type ActiveCall } from "./activeCall";
import { listenToLiveCalls, listenToRingingCalls } from "./callDocuments";
import type { CallTarget } from "./callView";

const subscribeToNothing = () => () => {};

/** This device's call, unless it has ended. */
export function useOngoingCall(): ActiveCall | null {
  const activeCall = useStore(getActiveCallStore(useSession()), (state) => state.activeCall);
  return useSyncExternalStore(activeCall?.store.subscribe ?? subscribeToNothing, () =>
    activeCall?.store.getState().end ? null : activeCall,
  );
}

/** Returns the function that starts or answers a call and opens its screen. */
export function useEnterCall(): (target: CallTarget) => void {
  const session = useSession();
  const { callTransport } = useServices();
  const navigation = useNavigation();
  return (target) => {
    Keyboard.dismiss();
    enterCall(session, callTransport, target);
    navigation.navigate("Call");
  };
}

export function useRingingCalls(): Call[] {
  const session = useSession();
  const [calls, setCalls] = useState<Call[]>([]);
  useEffect(() => listenToRingingCalls(session, setCalls), [session]);
  return calls;
}

export function useLiveCall(conversationId: string): Call | undefined {
  const session = useSession();
  const [calls, setCalls] = useState<Call[]>([]);
  useEffect(() => listenToLiveCalls(session, conversationId, setCalls), [session, conversationId]);
  return calls.find((call) => call.conversationId === conversationId);
}
