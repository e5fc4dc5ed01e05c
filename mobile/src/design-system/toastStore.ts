import { create } from "zustand";
import type { Action } from "./components/Notice";

export interface Toast {
  message: string;
  kind?: "success" | "error" | "info";
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
