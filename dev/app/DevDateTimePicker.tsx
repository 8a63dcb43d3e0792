import { lightFormat } from "date-fns/lightFormat";
import { useRef } from "react";
import { Platform, View } from "react-native";
import { DateTimeButtons } from "@/services/dateTimePicker/DateTimeButtons";
import type { DateTimePickerProps } from "@/services/dateTimePicker/DateTimePickerProps";
import { NativeDateTimePicker } from "@/services/dateTimePicker/NativeDateTimePicker";

const HIDDEN_INPUT_STYLE = {
  position: "absolute",
  inset: 0,
  opacity: 0,
  pointerEvents: "none",
} as const;

/** Android's two buttons, which open the browser's own picker. */
function BrowserDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <View>
      <DateTimeButtons label={label} value={value} onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        aria-hidden
        type="datetime-local"
        value={lightFormat(value, "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => target.value && onChange(new Date(target.value).getTime())}
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}

export const DevDateTimePicker =
  Platform.OS === "web" ? BrowserDateTimePicker : NativeDateTimePicker;
