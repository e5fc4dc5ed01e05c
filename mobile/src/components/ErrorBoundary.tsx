import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, ScrollScreen, StateMessage } from "../design-system";

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Column fill justify="center">
        <StateMessage
          shape="cloud"
          icon="construct"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      </Column>
    </ScrollScreen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
