import type { DateTimePickerProps } from "@/services/dateTimePicker/DateTimePickerProps";

export function DevDateTimePicker(props: DateTimePickerProps) {
  return null;
}
