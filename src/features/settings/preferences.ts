import { getDeviceLanguage } from "@/locales/deviceLanguage";
import { i18n } from "@/locales/i18n";
import type { Session } from "@/services/session/session";
import { appearanceSchema, appearanceStore, type Appearance } from "@/styles/appearance";
import { getUserSettings } from "./userSettings";

const APPEARANCE_KEY = "appearance";

/** The appearance belongs to this device. The language belongs to the account. */
export function changeAppearance(session: Session, appearance: Appearance): Promise<void> {
  appearanceStore.setState({ appearance });
  return session.cache.writeDurable(APPEARANCE_KEY, appearance);
}

/** Applies the language and the appearance until sign-out restores the phone's own. */
export function applyPreferences(session: Session): void {
  getUserSettings(session).store.subscribe(({ settings }) => {
    if (settings && settings.language !== i18n.language) {
      void i18n.changeLanguage(settings.language);
    }
  });
  void session.cache
    .read(APPEARANCE_KEY, appearanceSchema)
    .then((appearance = "system") => appearanceStore.setState({ appearance }));

  session.onSignOut(async () => {
    appearanceStore.setState({ appearance: "system" });
    await i18n.changeLanguage(getDeviceLanguage());
  });
}
