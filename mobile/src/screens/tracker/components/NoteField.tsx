import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import { TextField } from "../../../design-system";
import { countCharacters } from "../../../domain/text";
import type { NoteEditor } from "../useNoteEditor";

interface NoteFieldProps {
  editor: NoteEditor;
  isEditable: boolean;
}

export function NoteField({ editor, isEditable }: NoteFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { text, isValid, changeText, saveNote } = editor;
  const { max } = LIMITS.applicationNote;
  if (!isEditable && text === "") return null;
  return (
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
  );
}
