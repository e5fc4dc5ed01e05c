import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { showToast } from "../../design-system";
import { hasValidLength } from "../../domain/text";
import type { TrackedApplication } from "../../hooks/applications/trackedApplication";
import { useApplicationActions } from "../../hooks/applications/useApplicationActions";
import { useNoteDraft } from "../../hooks/applications/useNoteDraft";

export interface NoteEditor {
  text: string;
  isValid: boolean;
  /** True when `text` is valid and differs from the application's note. */
  canSave: boolean;
  changeText: (text: string) => void;
  saveNote: () => Promise<void>;
}

/** Stores each keystroke as a draft. Queues the note on `saveNote`, and when the screen is left. */
export function useNoteEditor(application: TrackedApplication, isEditable: boolean): NoteEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, saveDraft } = useNoteDraft(application.opportunity.id);
  const { updateApplication } = useApplicationActions(application.opportunity);
  const latestDraft = useRef(draft);
  const isSaving = useRef(false);
  const savedNote = application.note ?? "";
  const text = draft ?? savedNote;
  const isChanged = text.trim() !== savedNote;
  const isValid = hasValidLength(text, LIMITS.applicationNote);

  function changeText(nextText: string): void {
    latestDraft.current = nextText;
    saveDraft(nextText);
  }

  async function saveNote(): Promise<void> {
    if (draft === undefined || !isValid || !isEditable || isSaving.current) return;
    if (!isChanged) return saveDraft(undefined);
    isSaving.current = true;
    const isQueued = await updateApplication({ note: text.trim() || null });
    isSaving.current = false;
    if (!isQueued) return;
    showToast({ message: t("tracker.note.saved") });
    // Text typed while the write was being persisted stays in the draft.
    if (latestDraft.current === draft) saveDraft(undefined);
  }

  const saveOnLeave = useEffectEvent(saveNote);
  useEffect(() => navigation.addListener("beforeRemove", () => void saveOnLeave()), [navigation]);

  return { text, isValid, canSave: isEditable && isChanged && isValid, changeText, saveNote };
}
