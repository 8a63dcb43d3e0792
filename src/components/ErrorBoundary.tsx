import { reloadAppAsync } from "expo";
import { Component, type ReactNode } from "react";
import { i18n } from "@/locales/i18n";
import { Button } from "./ui/Button";
import { EmptyState } from "./ui/EmptyState";
import { Screen } from "./ui/Screen";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="error"
          accent="pink"
          title={i18n.t("crash.title")}
          message={i18n.t("crash.message")}
        >
          <Button
            label={i18n.t("crash.restart")}
            icon="retry"
            onPress={() => void reloadAppAsync()}
          />
        </EmptyState>
      </Screen>
    );
  }
}
