import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/routes";
import { MemberPicker } from "./MemberPicker";

export function NewGroupScreen({ navigation }: ScreenProps<"NewGroup">) {
  const { t } = useTranslation("groups");
  const { userId } = useSession();
  const isSuspended = useIsSuspended();
  const [userIds, setUserIds] = useState<string[]>([]);
  const count = userIds.length;

  return (
    <MemberPicker
      title={t("create.title")}
      memberIds={[userId]}
      selectedIds={userIds}
      onChange={setUserIds}
    >
      <Button
        label={count === 0 ? t("picker.choose") : t("create.continue", { count })}
        isDisabled={count === 0 || isSuspended}
        onPress={() => navigation.navigate("NameGroup", { userIds })}
      />
    </MemberPicker>
  );
}
