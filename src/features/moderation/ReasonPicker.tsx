import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { reportReasonSchema, type ReportForm } from "@domain/moderation/report";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SelectionMark } from "@/components/ui/SelectionMark";

export function ReasonPicker({ control }: { control: Control<ReportForm> }) {
  const { t } = useTranslation("moderation");
  const { field } = useController({ control, name: "reason" });
  return (
    <ListGroup caption={t("report.reason")}>
      {reportReasonSchema.options.map((reason) => (
        <ListRow
          key={reason}
          title={t(`reasons.${reason}.title`)}
          caption={t(`reasons.${reason}.caption`)}
          isSelected={reason === field.value}
          trailing={<SelectionMark isSelected={reason === field.value} />}
          onPress={() => field.onChange(reason)}
        />
      ))}
    </ListGroup>
  );
}
