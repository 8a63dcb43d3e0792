import type { Language } from "@domain/accounts/user";
import { MAX_TRANSLATIONS_PER_DAY, type Translation } from "@domain/translation/callables";
import { i18n } from "@/locales/i18n";

export function describeSource({ sourceLanguage }: Translation, language: Language): string {
  const t = i18n.getFixedT(null, "attachments", "translation");
  if (sourceLanguage === language) return t("transcript");
  // Hermes has no Intl.DisplayNames, so the locale files word the common languages.
  const headings: Record<string, string> = t("translatedFrom", { returnObjects: true });
  return headings[sourceLanguage ?? ""] ?? t("translated");
}

export function describeTranslationFailure(reason: string): string {
  const t = i18n.getFixedT(null, "attachments", "translation");
  if (reason === "translationLimit") return t("limitReached", { limit: MAX_TRANSLATIONS_PER_DAY });
  return t(reason === "audioTooLarge" ? "tooLarge" : "unavailable");
}
