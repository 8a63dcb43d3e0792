import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import {
  claimHandleContract,
  onboardingDetailsSchema,
  type OnboardingDetails,
} from "@domain/accounts/callables";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { getAppLanguage } from "@/locales/deviceLanguage";
import { createZodResolver } from "@/services/createZodResolver";
import { getFailureReason } from "@/services/firebase/failureReason";
import { useHandleAvailability } from "./useHandleAvailability";

const DRAFT_KEY = "onboardingDraft";
const draftSchema = z.object({ displayName: z.string(), handle: z.string(), faculty: z.string() });

/** The form of name, handle and faculty. What was typed survives a restart. */
export function useDetailsForm(onDone: () => void) {
  const session = useSession();
  const { control, handleSubmit, reset, setFocus, subscribe } = useForm({
    resolver: createZodResolver(onboardingDetailsSchema),
    mode: "onTouched",
    defaultValues: { displayName: "", handle: "", faculty: "" },
  });
  const availability = useHandleAvailability(useWatch({ control, name: "handle" }));

  useEffect(() => {
    void session.cache.read(DRAFT_KEY, draftSchema).then((draft) => draft && reset(draft));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void session.cache.writeEvictable(DRAFT_KEY, values),
    });
  }, [session, reset, subscribe]);

  const claim = useAction(async (details: OnboardingDetails) => {
    try {
      await session.call(claimHandleContract, { ...details, language: getAppLanguage() });
    } catch (error) {
      if (getFailureReason(error) !== "handleTaken") throw error;
      return availability.markTaken(details.handle);
    }
    onDone();
  });

  return {
    control,
    setFocus,
    availability,
    isPending: claim.isPending,
    failureReason: claim.failureReason,
    submit: handleSubmit((details) => claim.run(details)),
  };
}
