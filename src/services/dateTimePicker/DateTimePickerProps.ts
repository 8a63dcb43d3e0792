/** Picks a date and a time in the phone's time zone. Times are epoch milliseconds. */
export interface DateTimePickerProps {
  /** Read by screen readers. The caller shows its own label. */
  label: string;
  value: number;
  /** A hint for the calendar. The caller still validates the value. */
  minimumValue: number;
  onChange(value: number): void;
}
