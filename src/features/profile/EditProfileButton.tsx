import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";

export function EditProfileButton() {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  return (
    <Button
      label={t("profile.edit")}
      icon="edit"
      variant="lime"
      size="small"
      onPress={() => navigation.navigate("EditProfile")}
    />
  );
}
