import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { formatDate } from "@/locales/formatTime";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = Date.UTC(2027, 2, 29, 9);

/** The options of the inline control on iOS, and of the time dialog on Android. */
function openPicker(props) {
  render(<NativeDateTimePicker label="Starts" value={VALUE} minimumValue={0} {...props} />);
  if (Platform.OS === "ios") return jest.mocked(DateTimePicker).mock.lastCall[0];
  fireEvent.press(screen.getByRole("button", { name: formatDate(VALUE, "time") }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

it("reports the picked time in epoch milliseconds", () => {
  const onChange = jest.fn();

  openPicker({ onChange }).onValueChange({}, new Date(VALUE + 1000));

  expect(onChange).toHaveBeenCalledWith(VALUE + 1000);
});

it("keeps a value that is before the minimum selectable", () => {
  expect(openPicker({ minimumValue: VALUE + 1000 }).minimumDate).toEqual(new Date(VALUE));
});
