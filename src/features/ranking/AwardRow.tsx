import { useTranslation } from "react-i18next";
import type { TokenReason } from "@domain/tokens/tokenEvent";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { AccentName } from "@/styles/colors";

const REASON_STYLES: Record<TokenReason, { icon: IconRole; accent: AccentName }> = {
  post: { icon: "photo", accent: "violet" },
  plan_hosted: { icon: "announcement", accent: "pink" },
  plan_attended: { icon: "plans", accent: "yellow" },
  daily_open: { icon: "success", accent: "blue" },
};

interface AwardRowProps {
  reason: TokenReason;
  title: string;
  caption: string;
  amount: number;
}

export function AwardRow({ reason, amount, ...texts }: AwardRowProps) {
  const { t } = useTranslation("tokens");
  const { icon, accent } = REASON_STYLES[reason];
  return (
    <ListRow
      {...texts}
      icon={icon}
      iconVariant={accent}
      trailing={
        <Text variant="bodyStrong" aria-label={t("earned", { count: amount })}>
          +{amount}
        </Text>
      }
    />
  );
}
