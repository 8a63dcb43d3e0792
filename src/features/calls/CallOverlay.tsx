import { useState } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { getActiveCallStore } from "./activeCall";
import { IncomingCall } from "./IncomingCall";
import { MinimizedCall } from "./MinimizedCall";
import { useOngoingCall, useRingingCalls } from "./useCalls";

/** Above every screen: the incoming call, or the way back to a minimised one. */
export function CallOverlay() {
  const isScreenOpen = useStore(getActiveCallStore(useSession()), (state) => state.isScreenOpen);
  const ongoingCall = useOngoingCall();
  const ringingCalls = useRingingCalls();
  const blockedIds = useBlockedUserIds();
  const isSuspended = useIsSuspended();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  if (ongoingCall) return isScreenOpen ? null : <MinimizedCall activeCall={ongoingCall} />;

  const call = ringingCalls.find(
    ({ id, callerId }) => !dismissedIds.includes(id) && !blockedIds.has(callerId),
  );
  if (!call || isSuspended) return null;
  return (
    <IncomingCall
      key={call.id}
      call={call}
      onDismiss={() => setDismissedIds((ids) => [...ids, call.id])}
    />
  );
}
