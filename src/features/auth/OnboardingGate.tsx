import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ModalHost } from "@/components/ui/ModalHost";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { Onboarding } from "./onboarding/Onboarding";
import { getOnboardingProgress } from "./onboarding/onboardingProgress";

/** Shows Onboarding until the user has finished it, then `children`. It reads only local storage. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const { store, advanceTo } = getOnboardingProgress(useSession());
  const { step } = useStore(store);

  if (step === undefined) return <Screen>{null}</Screen>;
  if (step === "finished") return children;
  return (
    <ModalHost>
      <Onboarding step={step} onAdvance={advanceTo} />
    </ModalHost>
  );
}
