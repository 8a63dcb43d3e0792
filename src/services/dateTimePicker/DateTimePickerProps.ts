export interface DateTimePickerProps {
  value: number;
  onChange(value: number): void;
}
