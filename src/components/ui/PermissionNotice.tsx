import { openSettings } from "expo-linking";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

type PermissionNoticeProps = Pick<ComponentProps<typeof Notice>, "message" | "icon" | "hasGutter">;

/** Explains a denied permission, and links to the system settings. */
export function PermissionNotice(props: PermissionNoticeProps) {
  const { t } = useTranslation();
  const action = { label: t("actions.openSettings"), onPress: () => void openSettings() };
  return <Notice {...props} action={action} />;
}
