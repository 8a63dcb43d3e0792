import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { TextField } from "./TextField";

it("announces an error only on iOS, which has no live regions", () => {
  render(<TextField label="Name" error="Fill this in." />);

  const expectedCalls = Platform.OS === "ios" ? [["Fill this in."]] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
