import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { formatDate } from "@/locales/formatTime";
import { spacing } from "@/styles/metrics";

interface DateTimeButtonsProps {
  label: string;
  value: number;
  onPress(mode: "date" | "time"): void;
}

/** Shows `value` as a date button and a time button. */
export function DateTimeButtons({ label, value, onPress }: DateTimeButtonsProps) {
  return (
    <View role="group" aria-label={label} style={styles.buttons}>
      <Button
        size="small"
        variant="muted"
        label={formatDate(value, "weekdayAndDate")}
        onPress={() => onPress("date")}
      />
      <Button
        size="small"
        variant="muted"
        label={formatDate(value, "time")}
        onPress={() => onPress("time")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
