import type { QueryClient } from "@tanstack/react-query";
import { create } from "zustand";
import type { TokenProvider } from "../api/client";
import type { Schemas } from "../api/types";
import type { AccountStorage } from "../offline/accountStorage";
import type { MutationQueue } from "../offline/mutationQueue";
import type { DraftStore } from "./draftStore";

/** Everything that belongs to the signed-in account. */
export interface AccountSession {
  userId: string;
  role: Schemas["Role"];
  /** The account when the session opened; `useCurrentUser` returns the current one. */
  initialUser: Schemas["User"];
  tokenProvider: TokenProvider;
  storage: AccountStorage;
  queryClient: QueryClient;
  queue: MutationQueue;
  draftStore: DraftStore;
  close(): Promise<void>;
}

export type SessionEndReason = "expired" | "erased";

interface SignInState {
  session: AccountSession | null;
  /** Set when the server ended the last session. */
  endReason: SessionEndReason | null;
}

export const useSignInStore = create<SignInState>(() => ({ session: null, endReason: null }));
