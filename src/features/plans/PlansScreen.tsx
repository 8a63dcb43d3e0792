import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function PlansScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header leading="none" title={t("tabs.Plans")} />
    </Screen>
  );
}
