// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es, fr },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  showSupportNotice: false,
  // React Native's Text never parses markup, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
