import { useEffect, useState } from "react";
import { checkHandleContract } from "@domain/accounts/callables";
import { handleSchema } from "@domain/accounts/handle";
import { useSession } from "@/hooks/contexts";

const TYPING_DELAY_MS = 400;

/** Checks `typedHandle` once typing pauses. `isAvailable` is undefined until the server answers. */
export function useHandleAvailability(typedHandle: string) {
  const session = useSession();
  const handle = handleSchema.safeParse(typedHandle).data;
  const [results, setResults] = useState<ReadonlyMap<string, boolean>>(new Map());

  function recordResult(checkedHandle: string, isAvailable: boolean): void {
    setResults((previous) => new Map(previous).set(checkedHandle, isAvailable));
  }

  useEffect(() => {
    if (handle === undefined) return;
    const timer = setTimeout(() => {
      session.call(checkHandleContract, { handle }).then(
        ({ isAvailable }) => recordResult(handle, isAvailable),
        // claimHandle makes the same check, and its failure is shown.
        () => undefined,
      );
    }, TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, handle]);

  return {
    handle,
    isAvailable: handle === undefined ? undefined : results.get(handle),
    markTaken: (takenHandle: string) => recordResult(takenHandle, false),
  };
}
