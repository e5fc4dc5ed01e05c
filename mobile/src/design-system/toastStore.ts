import { create } from "zustand";
import type { Action } from "./components/Notice";

export interface Toast {
  message: string;
  kind?: "success" | "error" | "info";
  action?: Action;
}

interface ToastState {
  toast: Toast | null;
  /** The footer of the focused screen, which the toast must not cover. */
  footer: { height: number } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footer: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the footer. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState({ footer });
  return () => {
    // A pushed screen registers its footer before the previous screen loses focus.
    if (useToastStore.getState().footer === footer) useToastStore.setState({ footer: null });
  };
}
