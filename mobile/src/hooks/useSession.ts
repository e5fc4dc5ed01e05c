import { createContext, use } from "react";
import type { AccountSession } from "../store/signInStore";

export const SessionContext = createContext<AccountSession | null>(null);

export function useSession(): AccountSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession was called outside SessionContext.");
  return session;
}
