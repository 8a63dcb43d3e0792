import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { Coordinates } from "@domain/schemas";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { getFailureReason } from "@/services/firebase/failureReason";
import { getCurrentCoordinates, getLocationPermission } from "@/services/location";

interface PositionState {
  isPermitted: boolean;
  position: Coordinates | null;
  failureReason: string | null;
}

const NO_PERMISSION: PositionState = { isPermitted: false, position: null, failureReason: null };

/** The phone's position, read whenever the screen comes into view. It never prompts. */
export function usePosition(): PositionState & { refreshPosition(): void } {
  const [state, setState] = useState(NO_PERMISSION);
  const [requestCount, setRequestCount] = useState(0);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;

    async function readPosition(): Promise<void> {
      if ((await getLocationPermission()) !== "granted") return setState(NO_PERMISSION);
      setState(({ position }) => ({ isPermitted: true, position, failureReason: null }));
      setState({ isPermitted: true, position: await getCurrentCoordinates(), failureReason: null });
    }

    readPosition().catch((error: unknown) =>
      setState((previous) => ({ ...previous, failureReason: getFailureReason(error) })),
    );
  }, [isFocused, isAppActive, requestCount]);

  return { ...state, refreshPosition: () => setRequestCount((count) => count + 1) };
}
