import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { languageSchema } from "@domain/accounts/user";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { appearanceSchema, appearanceStore, type Appearance } from "@/styles/appearance";
import { ChoiceRow } from "./ChoiceRow";
import { changeAppearance } from "./preferences";
import type { SettingsGroupProps } from "./PrivacyGroup";

/** Each in its own language, so that a reader finds it whichever is active. */
const LANGUAGE_TEXTS = {
  en: { label: "English" },
  es: { label: "Español" },
  fr: { label: "Français" },
};

export function PreferencesGroup({ settings, onChange }: SettingsGroupProps) {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { appearance } = useStore(appearanceStore);
  const saveAppearance = useAction(
    (nextAppearance: Appearance) => changeAppearance(session, nextAppearance),
    (reason) => showToast(describeFailure(reason)),
  );

  return (
    <ListGroup caption={t("groups.preferences")}>
      <ListRow
        title={t("notifications")}
        icon="notifications"
        iconVariant="yellow"
        onPress={() => navigation.navigate("NotificationSettings")}
      />
      <ChoiceRow
        title={t("language")}
        icon="language"
        iconVariant="yellow"
        value={settings.language}
        options={languageSchema.options}
        texts={LANGUAGE_TEXTS}
        onChange={(language) => onChange({ language })}
      />
      <ChoiceRow
        title={t("appearance.title")}
        icon="appearance"
        iconVariant="yellow"
        value={appearance}
        options={appearanceSchema.options}
        texts={t("appearance.options", { returnObjects: true })}
        onChange={saveAppearance.run}
      />
    </ListGroup>
  );
}
