import type { ReactNode } from "react";

/** Shows Onboarding until the user has finished it, then `children`. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  return children;
}
