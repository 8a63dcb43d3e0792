import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { MAX_PARTICIPANT_COUNT } from "@domain/calls/call";
import { SECOND_MS } from "@domain/time";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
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

/** The phase, or why the call ended. Undefined while the call is live. */
function usePhaseText(activeCall: ActiveCall): string | undefined {
  const { t } = useTranslation("calls");
  const view = useStore(activeCall.store);
  const { end, connectedAt } = view;
  const phase = getCallPhase(activeCall.target, view);

  if (end) {
    const texts = t("endReasons", { returnObjects: true, maxCount: MAX_PARTICIPANT_COUNT });
    const reason = describeFailure(end.reason, texts);
    return connectedAt === null ? reason : `${reason} · ${formatElapsedTime(connectedAt, end.at)}`;
  }
  return phase === "live" ? undefined : t(`phases.${phase}`);
}

/** The phase, the running time, or why the call ended. Render it inside a `Text`. */
export function CallStatusText({ activeCall }: { activeCall: ActiveCall }) {
  const connectedAt = useStore(activeCall.store, (view) => view.connectedAt);
  return usePhaseText(activeCall) ?? (connectedAt !== null && <Timer startedAt={connectedAt} />);
}

export function CallStatus({ activeCall }: { activeCall: ActiveCall }) {
  const phaseText = usePhaseText(activeCall);
  const isLive = phaseText === undefined;
  useAnnouncement(phaseText);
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
