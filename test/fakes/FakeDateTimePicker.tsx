import type { DateTimePickerProps } from "@/services/dateTimePicker/DateTimePickerProps";

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return null;
}
