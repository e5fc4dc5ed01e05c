import type { ReactElement } from "react";
import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { Chip, Field, Row, TextField } from "../../../design-system";
import { countCharacters } from "../../../domain/text";
import type { RequestFormControl } from "../requestFormSchema";

/** The theme and the description. */
export function SubjectFields({ control }: { control: RequestFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: themeField, fieldState: themeState } = useController({ control, name: "theme" });
  const selectedTheme = themeField.value;
  const { min, max } = LIMITS.requestDescription;

  /** Too much text is reported while typing; too little only after an attempt to send. */
  function getDescriptionError(text: string, isInvalid: boolean): string | undefined {
    const excessCount = countCharacters(text) - max;
    if (excessCount > 0) return t("newRequest.description.tooLong", { count: excessCount });
    return isInvalid ? t("newRequest.description.tooShort", { min }) : undefined;
  }

  return (
    <>
      <Field
        label={t("newRequest.theme.label")}
        hint={t(`newRequest.theme.hints.${selectedTheme ?? "none"}`)}
        error={themeState.invalid ? t("newRequest.theme.required") : undefined}
      >
        <Row wrap gap="sm" role="radiogroup" aria-label={t("newRequest.theme.label")}>
          {ENUM_VALUES.Theme.map((theme) => (
            <Chip
              key={theme}
              label={t(`enums.theme.${theme}`)}
              isSelected={theme === selectedTheme}
              onPress={() => themeField.onChange(theme)}
            />
          ))}
        </Row>
      </Field>
      <Controller
        control={control}
        name="description"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            multiline
            ref={ref}
            label={t("newRequest.description.label")}
            placeholder={t("newRequest.description.placeholder")}
            counter={`${countCharacters(value)} / ${max}`}
            error={getDescriptionError(value, fieldState.invalid)}
            value={value}
            onChangeText={onChange}
            autoComplete="off"
            scrollEnabled={false}
          />
        )}
      />
    </>
  );
}
