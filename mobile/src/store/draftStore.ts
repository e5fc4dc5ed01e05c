import { createStore, type StoreApi } from "zustand";
import type { AccountStorage } from "../offline/accountStorage";

const ENTRY_PREFIX = "draft:";

interface DraftState {
  drafts: Record<string, unknown>;
  /** An undefined `value` deletes the draft. Resolves when the change is persisted. */
  saveDraft: (key: string, value: unknown) => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

export async function loadDraftStore(storage: AccountStorage): Promise<DraftStore> {
  const drafts: DraftState["drafts"] = {};
  for (const name of await storage.listEntryNames(ENTRY_PREFIX)) {
    drafts[name.slice(ENTRY_PREFIX.length)] = await storage.readEntry(name);
  }
  return createStore<DraftState>((setState) => ({
    drafts,
    saveDraft: (key, value) => {
      setState((state) => ({ drafts: { ...state.drafts, [key]: value } }));
      return value === undefined
        ? storage.removeEntry(ENTRY_PREFIX + key)
        : storage.writeEntry(ENTRY_PREFIX + key, value);
    },
  }));
}
