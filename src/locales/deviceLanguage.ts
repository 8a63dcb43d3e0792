import { getLocales } from "expo-localization";
import { languageSchema, type Language } from "@domain/accounts/user";

/** The first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(
    (locale) => languageSchema.safeParse(locale.languageCode).data ?? [],
  );
  return supportedLanguages[0] ?? "en";
}
