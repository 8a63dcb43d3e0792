import { useToast } from "@/components/ui/Toast";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { getPlanFailureTexts } from "./formatPlan";

/** Reports a failure in a toast, since a live update may have replaced the button by then. */
export function usePlanAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
) {
  const showToast = useToast();
  return useAction(performAction, (reason) =>
    showToast(describeFailure(reason, getPlanFailureTexts())),
  );
}
