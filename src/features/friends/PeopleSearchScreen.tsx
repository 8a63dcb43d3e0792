import { useTranslation } from "react-i18next";
import { PeopleSearchList } from "@/components/people/PeopleSearchList";
import { Header } from "@/components/ui/Header";
import { KeyboardScreen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";

export function PeopleSearchScreen({ navigation }: ScreenProps<"PeopleSearch">) {
  const { t } = useTranslation("people");
  return (
    <KeyboardScreen bottomInset={0}>
      <Header title={t("search.title")} />
      <PeopleSearchList
        autoFocus
        onPressUser={(userId) => navigation.navigate("UserProfile", { userId })}
      />
    </KeyboardScreen>
  );
}
