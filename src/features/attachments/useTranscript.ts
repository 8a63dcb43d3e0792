import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { languageSchema } from "@domain/accounts/user";
import type { MediaReference } from "@domain/media/mediaReference";
import { useSession } from "@/hooks/contexts";
import { getTranscript, hasTranslationConsent, saveTranslationConsent } from "./transcripts";

/** A voice note's transcript in the app's language. The first request asks for consent. */
export function useTranscript(media: MediaReference) {
  const session = useSession();
  const language = languageSchema.parse(useTranslation().i18n.language);
  const transcript = getTranscript(session, media, language);
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  async function requestTranscript(): Promise<void> {
    if (await hasTranslationConsent(session)) await transcript.translateNote();
    else setIsAskingConsent(true);
  }

  return {
    state: useStore(transcript.store),
    language,
    isAskingConsent,
    request: () => void requestTranscript(),
    closeConsent: () => setIsAskingConsent(false),
    acceptConsent(): void {
      // If the consent cannot be stored, the user is only asked again.
      void Promise.allSettled([saveTranslationConsent(session), transcript.translateNote()]);
    },
  };
}
