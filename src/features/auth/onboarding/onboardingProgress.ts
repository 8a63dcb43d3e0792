import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { defineSessionSingleton } from "@/services/session/session";
import type { EncryptedStorage } from "@/services/storage/encryptedStorage";

// Kept beside the identity and not in the session's cache: sign-in writes it before a session opens.
const STEP_KEY = "v1:onboardingStep";

export const ONBOARDING_STEPS = ["details", "avatar", "notifications", "location"] as const;

const stepSchema = z.enum([...ONBOARDING_STEPS, "finished"]);
export type OnboardingStep = z.infer<typeof stepSchema>;

/** Makes the next session on this device open with Onboarding. */
export function requireOnboarding(storage: EncryptedStorage): Promise<void> {
  return storage.setItem(STEP_KEY, ONBOARDING_STEPS[0]);
}

export const getOnboardingProgress = defineSessionSingleton(({ services: { storage } }) => {
  const store = createStore<{ step: OnboardingStep | undefined }>(() => ({ step: undefined }));
  // Only a new user's sign-in stores a step, so a device without one has nothing left to do.
  void storage
    .getItem(STEP_KEY)
    .then((storedStep) => store.setState({ step: stepSchema.catch("finished").parse(storedStep) }));

  return {
    store,
    /** Ignores a step that is not after the current one, such as a late reply to a skipped step. */
    advanceTo(nextStep: OnboardingStep): void {
      const { step = "finished" } = store.getState();
      if (stepSchema.options.indexOf(nextStep) <= stepSchema.options.indexOf(step)) return;
      store.setState({ step: nextStep });
      void storage.setItem(STEP_KEY, nextStep);
    },
  };
});
