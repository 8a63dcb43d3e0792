import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { MAX_PARTICIPANT_COUNT } from "@domain/calls/call";
import { SECOND_MS } from "@domain/time";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { describeFailure } from "@/locales/describeFailure";
import { formatDuration } from "@/locales/formatTime";
import type { ActiveCall } from "./activeCall";
import { getCallPhase } from "./callView";

function formatElapsedTime(from: number, to: number): string {
  return formatDuration(Math.max(0, Math.floor((to - from) / SECOND_MS)));
}

function Timer({ startedAt }: { startedAt: number }) {
  return formatElapsedTime(startedAt, useNow(SECOND_MS));
}

/** The phase, the running time, or why the call ended. Render it inside a `Text`. */
export function CallStatusText({ activeCall }: { activeCall: ActiveCall }) {
  const { t } = useTranslation("calls");
  const view = useStore(activeCall.store);
  const { end, connectedAt } = view;
  const phase = getCallPhase(activeCall.target, view);

  if (end) {
    const texts = t("endReasons", { returnObjects: true, maxCount: MAX_PARTICIPANT_COUNT });
    const reason = describeFailure(end.reason, texts);
    return connectedAt === null ? reason : `${reason} · ${formatElapsedTime(connectedAt, end.at)}`;
  }
  if (phase === "live") return connectedAt !== null && <Timer startedAt={connectedAt} />;
  return t(`phases.${phase}`);
}

export function CallStatus({ activeCall }: { activeCall: ActiveCall }) {
  const isLive = useStore(activeCall.store, (view) => view.peers.some((peer) => peer.isConnected));
  return (
    <Text
      // A screen reader announces each phase, but not every second of the timer.
      aria-live={isLive ? "off" : "polite"}
      role={isLive ? "timer" : undefined}
      tone="onMediaVariant"
      align="center"
    >
      <CallStatusText activeCall={activeCall} />
    </Text>
  );
}
