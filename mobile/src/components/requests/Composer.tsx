import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { LIMITS } from "../../api/constants";
import {
  colors,
  FieldError,
  Gradient,
  Icon,
  radii,
  Row,
  spacing,
  Touchable,
  typography,
  useIsLargeText,
} from "../../design-system";
import { countCharacters, hasValidLength } from "../../domain/text";
import { useMessageDraft } from "../../hooks/requests/useMessageDraft";

const CONTROL_SIZE = 48;
const MAX_VISIBLE_LINE_COUNT = 6;
/** The share of the space above the keyboard that the input may take; beyond it, the text scrolls. */
const MAX_HEIGHT_RATIO = 0.33;

function useMaxInputHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const extraLinesHeight = (MAX_VISIBLE_LINE_COUNT - 1) * typography.body.lineHeight * fontScale;
  return Math.min(CONTROL_SIZE + extraLinesHeight, (height - keyboardHeight) * MAX_HEIGHT_RATIO);
}

interface ComposerProps {
  requestId: string;
  isNote: boolean;
  onQueued: () => void;
}

export function Composer({ requestId, isNote, onQueued }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const maxHeight = useMaxInputHeight();
  const { text, saveText, sendText } = useMessageDraft(requestId, isNote);
  const characterCount = countCharacters(text);
  const { max } = LIMITS.messageBody;
  const mode = isNote ? "note" : "reply";

  return (
    <>
      <FieldError
        message={
          characterCount > max
            ? t("support.composer.tooLong", { length: characterCount, max })
            : undefined
        }
      />
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t(`support.composer.${mode}.input`)}
          // A placeholder that wraps doubles the height of the empty input.
          placeholder={t(
            `support.composer.${mode}.${isLargeText ? "shortPlaceholder" : "placeholder"}`,
          )}
          placeholderTextColor={colors.tertiary}
          cursorColor={isNote ? colors.violet : colors.accent}
          keyboardAppearance="dark"
          value={text}
          onChangeText={saveText}
          style={[styles.input, isNote && styles.noteInput, { maxHeight }]}
        />
        <Touchable
          label={t(`support.composer.${mode}.submit`)}
          disabled={!hasValidLength(text, LIMITS.messageBody)}
          onPress={() => void sendText().then(onQueued)}
          style={[styles.sendButton, isNote && styles.noteButton]}
        >
          {!isNote && <Gradient name="accent" style={StyleSheet.absoluteFill} />}
          <Icon name="send" tone="onAccent" />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingHorizontal: spacing.lg,
    // iOS ignores `paddingVertical` at the top of a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: CONTROL_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.primary,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  noteInput: { borderStyle: "dashed", borderColor: colors.violet },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    overflow: "hidden",
  },
  noteButton: { backgroundColor: colors.violet },
});
