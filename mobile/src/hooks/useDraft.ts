import { useCallback, useMemo } from "react";
import type { z } from "zod";
import { useStore } from "zustand";
import { showToast } from "../design-system";
import { i18n } from "../i18n";
import { useSession } from "./useSession";

interface DraftHandle<Value> {
  /** Undefined when nothing is stored. */
  draft: Value | undefined;
  /** An undefined value deletes the draft. */
  saveDraft: (value: Value | undefined) => void;
}

/** Unsent input that survives a restart. `schema` is a module constant that checks the stored shape, not the form's rules. */
export function useDraft<Value>(key: string, schema: z.ZodType<Value>): DraftHandle<Value> {
  const { draftStore } = useSession();
  const storedValue = useStore(draftStore, (state) => state.drafts[key]);
  const draft = useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]);
  const saveDraft = useCallback(
    (value: Value | undefined) => {
      draftStore
        .getState()
        .saveDraft(key, value)
        .catch(() => showToast({ kind: "error", message: i18n.t("common.storageFailed") }));
    },
    [draftStore, key],
  );
  return { draft, saveDraft };
}
