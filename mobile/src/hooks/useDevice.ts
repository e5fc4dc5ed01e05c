import { createContext, use } from "react";
import type { DeviceAdapters } from "../device/deviceAdapters";

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error("useDevice was called outside DeviceContext.");
  return adapters;
}
