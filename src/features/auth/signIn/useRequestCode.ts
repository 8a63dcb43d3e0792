import { requestCodeContract } from "@domain/auth/callables";
import { useServices } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { getAppLanguage } from "@/locales/deviceLanguage";
import { callFunction } from "@/services/firebase/callFunction";

/** Mails a sign-in code in the app's language. */
export function useRequestCode(onSent: (email: string) => void) {
  const { firebase } = useServices();
  return useAction(async (email: string) => {
    await callFunction(firebase, requestCodeContract, { email, language: getAppLanguage() });
    onSent(email);
  });
}
