import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { LIMITS } from "../../../api/constants";
import { Button, Column, TextField } from "../../../design-system";
import { countCharacters, hasValidLength } from "../../../domain/text";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useApplicationActions } from "../../../hooks/applications/useApplicationActions";
import { useNoteDraft } from "../../../hooks/applications/useNoteDraft";

interface NoteFieldProps {
  application: TrackedApplication;
  isEditable: boolean;
}

/** Stores each keystroke as a draft, and queues the note when the field or the screen is left. */
export function NoteField({ application, isEditable }: NoteFieldProps): ReactElement {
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
  const { max } = LIMITS.applicationNote;

  function changeText(nextText: string): void {
    latestDraft.current = nextText;
    saveDraft(nextText);
  }

  async function saveNote(): Promise<void> {
    if (draft === undefined || !isValid || !isEditable || isSaving.current) return;
    isSaving.current = true;
    const isSaved = !isChanged || (await updateApplication({ note: text.trim() || null }));
    isSaving.current = false;
    // Text typed while the write was being persisted stays in the draft.
    if (isSaved && latestDraft.current === draft) saveDraft(undefined);
  }

  function submitNote(): void {
    Keyboard.dismiss();
    void saveNote();
  }

  const saveOnLeave = useEffectEvent(saveNote);
  useEffect(() => navigation.addListener("beforeRemove", () => void saveOnLeave()), [navigation]);

  return (
    <Column gap="sm">
      <TextField
        multiline
        label={t("tracker.note.label")}
        placeholder={t("tracker.note.placeholder")}
        hint={t("tracker.note.hint")}
        counter={`${countCharacters(text)} / ${max}`}
        error={isValid ? undefined : t("tracker.note.tooLong", { max })}
        readOnly={!isEditable}
        value={text}
        onChangeText={changeText}
        onBlur={() => void saveNote()}
      />
      {isChanged && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark"
          label={t("tracker.note.save")}
          isDisabled={!isValid || !isEditable}
          onPress={submitNote}
        />
      )}
    </Column>
  );
}
