import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useTheme } from "@/styles/theme";
import { DateTimeButtons } from "./DateTimeButtons";
import type { DateTimePickerProps } from "./DateTimePickerProps";

/** iOS has one inline control for both. Android has a dialog for the date and one for the time. */
export function NativeDateTimePicker({
  label,
  value,
  minimumValue,
  onChange,
}: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const pickerProps = {
    value: new Date(value),
    // iOS would show the minimum in place of an earlier value, without reporting a change.
    minimumDate: new Date(Math.min(minimumValue, value)),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === "android") {
    return (
      <DateTimeButtons
        label={label}
        value={value}
        onPress={(mode) => DateTimePickerAndroid.open({ ...pickerProps, mode })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      locale={i18n.language}
      accentColor={colors.link}
      themeVariant={isDark ? "dark" : "light"}
    />
  );
}
