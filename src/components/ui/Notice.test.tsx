import { render, screen } from "@testing-library/react-native";
import "@/locales/i18n";
import { FailureNotice } from "./Notice";

it("words a denial as a refusal", () => {
  render(<FailureNotice reason="forbidden" />);

  expect(screen.getByText("You can't do that here.")).toBeOnTheScreen();
});

it("words a denial that can be retried as a failure", () => {
  render(<FailureNotice reason="forbidden" onRetry={() => {}} />);

  expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
});
