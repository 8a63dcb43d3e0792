import { lightFormat } from "date-fns/lightFormat";
import { TextInput } from "react-native";
import type { DateTimePickerProps } from "@/services/dateTimePicker/DateTimePickerProps";

export function formatPickerText(time: number): string {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm:ss");
}

/** A text field that takes a local time, such as `2027-03-29T10:00`. */
export function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={formatPickerText(value)}
      onChangeText={(text) => onChange(new Date(text).getTime())}
    />
  );
}
