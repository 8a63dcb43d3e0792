import { useRef, useState } from "react";
import { getFailureReason } from "@/services/firebase/failureReason";

interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call while the previous one is pending is ignored. */
  run(...args: Arguments): void;
  isPending: boolean;
  /** Why the last run failed. Word it with `describeFailure`. */
  failureReason: string | null;
}

/** Tracks an asynchronous action that the user starts, such as a button's request. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
  onFailure?: (reason: string) => void,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setFailureReason(null);
    try {
      await performAction(...args);
    } catch (error) {
      const reason = getFailureReason(error);
      setFailureReason(reason);
      onFailure?.(reason);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runAction(args), isPending, failureReason };
}
