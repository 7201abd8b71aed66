import { outlineError } from "@houselights/core/diagnostics/outline-error";
import { Component, type ReactNode } from "react";
import { deviceInfo } from "~/lib/device-info";
import type { Tablet } from "~/lib/tablet";
import { recoverFromCrash } from "./crash-recovery";
import { CrashScreen } from "./crash-screen";

interface CrashGuardState {
  crashed: boolean;
}

/** Catches every error that would stop the app, and shows a calm screen until the app has restarted. */
export class CrashGuard extends Component<{ tablet: Tablet; children: ReactNode }, CrashGuardState> {
  override state: CrashGuardState = { crashed: false };
  private recovering = false;
  private stopListening?: () => void;

  static getDerivedStateFromError(): CrashGuardState {
    return { crashed: true };
  }

  override componentDidMount(): void {
    this.stopListening = this.props.tablet.platform.onUncaughtError((error) => {
      this.setState({ crashed: true });
      this.componentDidCatch(error);
    });
  }

  override componentWillUnmount(): void {
    this.stopListening?.();
  }

  override componentDidCatch(error: unknown): void {
    if (this.recovering) return;
    this.recovering = true;
    const { platform, cache } = this.props.tablet;
    const { os, appVersion } = deviceInfo();
    const updateId = platform.updater.running?.id ?? null;
    void recoverFromCrash({ ...platform, cache }, { os, appVersion, updateId, ...outlineError(error) });
  }

  override render(): ReactNode {
    return this.state.crashed ? <CrashScreen /> : this.props.children;
  }
}
