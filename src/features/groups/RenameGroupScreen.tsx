import { useTranslation } from "react-i18next";
import { renameGroupContract } from "@domain/groups/callables";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { GroupTitleForm } from "./GroupTitleForm";

export function RenameGroupScreen({ navigation, route }: ScreenProps<"RenameGroup">) {
  const { conversationId } = route.params;
  const { t } = useTranslation(["groups", "common"]);
  const session = useSession();
  return (
    <GroupTitleForm
      heading={t("info.rename")}
      initialTitle={route.params.title}
      submitLabel={t("common:actions.save")}
      saveTitle={(title) => session.call(renameGroupContract, { conversationId, title })}
      onSaved={() => navigation.goBack()}
    />
  );
}
