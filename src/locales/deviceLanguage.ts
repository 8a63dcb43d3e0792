import { getLocales } from "expo-localization";
import { languageSchema, type Language } from "@domain/accounts/user";
import { i18n } from "./i18n";

/** The first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(
    (locale) => languageSchema.safeParse(locale.languageCode).data ?? [],
  );
  return supportedLanguages[0] ?? "en";
}

/** The language that the app is shown in. */
export function getAppLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
