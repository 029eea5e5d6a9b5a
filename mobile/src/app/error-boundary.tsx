import { Component, type ReactNode } from "react";
import { Column } from "@/components/stack";
import { FailedLoad } from "@/components/states";
import { i18n } from "@/i18n/language";
import { space } from "@/theme/tokens";

/** Shows a way back in, not a blank screen, if a page throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column fill style={{ justifyContent: "center", padding: space.lg }}>
        <FailedLoad
          title={i18n.t("crash.title")}
          text={i18n.t("crash.text")}
          onRetry={() => this.setState({ crashed: false })}
        />
      </Column>
    );
  }
}
