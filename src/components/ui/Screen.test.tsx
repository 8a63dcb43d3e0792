import { fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { ScrollScreen } from "./Screen";

it("refreshes a ScrollScreen that is pulled down", () => {
  const onRefresh = jest.fn();
  render(
    <ScrollScreen header={null} onRefresh={onRefresh}>
      {null}
    </ScrollScreen>,
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
