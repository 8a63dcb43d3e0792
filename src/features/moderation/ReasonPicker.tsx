import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { reportReasonSchema, type ReportForm } from "@domain/moderation/report";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SelectionMark } from "@/components/ui/SelectionMark";
import { FieldMessage } from "@/components/ui/TextField";
import { spacing } from "@/styles/metrics";

export function ReasonPicker({ control }: { control: Control<ReportForm> }) {
  const { t } = useTranslation("moderation");
  const { field, fieldState } = useController({ control, name: "reason" });
  return (
    <View style={styles.picker}>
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
      <FieldMessage error={fieldState.error && t("report.reasonRequired")} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.xs } });
