import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { userSchema } from "@domain/accounts/user";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { ChoiceRow } from "./ChoiceRow";
import type { UserSettings } from "./userSettings";

export interface SettingsGroupProps {
  settings: UserSettings;
  onChange(change: Partial<UserSettings>): void;
}

export function PrivacyGroup({ settings, onChange }: SettingsGroupProps) {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  return (
    <ListGroup caption={t("groups.privacy")}>
      <ChoiceRow
        title={t("profileVisibility.title")}
        icon="views"
        iconVariant="lime"
        value={settings.profileVisibility}
        options={userSchema.shape.profileVisibility.options}
        texts={t("profileVisibility.options", { returnObjects: true })}
        onChange={(profileVisibility) => onChange({ profileVisibility })}
      />
      <ChoiceRow
        title={t("defaultAudience.title")}
        icon="friends"
        iconVariant="lime"
        value={settings.defaultAudience}
        options={userSchema.shape.defaultAudience.options}
        texts={t("defaultAudience.options", { returnObjects: true })}
        onChange={(defaultAudience) => onChange({ defaultAudience })}
      />
      <ChoiceRow
        title={t("messagePolicy.title")}
        icon="chats"
        iconVariant="lime"
        value={settings.messagePolicy}
        options={userSchema.shape.messagePolicy.options}
        texts={t("messagePolicy.options", { returnObjects: true })}
        onChange={(messagePolicy) => onChange({ messagePolicy })}
      />
      <ListRow
        title={t("blockedUsers")}
        icon="block"
        iconVariant="lime"
        onPress={() => navigation.navigate("BlockedUsers")}
      />
    </ListGroup>
  );
}
