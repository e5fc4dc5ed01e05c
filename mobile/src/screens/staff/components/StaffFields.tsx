import type { ReactElement } from "react";
import { Controller, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { ChipGroup } from "../../../components/ChipGroup";
import { IdentifierField } from "../../../components/identifier/IdentifierField";
import { Column, Field, Notice, OptionTile, Text, TextField } from "../../../design-system";
import { formatIdentifier } from "../../../domain/phoneNumber";
import { toggleValue } from "../../../domain/toggleValue";
import { STAFF_ROLE_APPEARANCES } from "../roleAppearances";
import type { StaffFormValues } from "../staffForm";

interface StaffFieldsProps {
  control: Control<StaffFormValues>;
  isIdentifierEditable: boolean;
  isRoleEditable: boolean;
  /** The open requests that the member would lose by becoming a coordinator. */
  openRequestCount: number;
}

export function StaffFields({
  control,
  isIdentifierEditable,
  isRoleEditable,
  openRequestCount,
}: StaffFieldsProps): ReactElement {
  const { t } = useTranslation();
  const selectedRole = useWatch({ control, name: "role" });
  return (
    <>
      <Controller
        control={control}
        name="fullName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("staff.form.fullName")}
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            error={fieldState.invalid ? t("staff.form.invalidName", LIMITS.fullName) : undefined}
          />
        )}
      />
      <Controller
        control={control}
        name="identifier"
        render={({ field, fieldState }) => (
          <Field
            label={t("staff.form.identifier")}
            hint={t(
              isIdentifierEditable ? "staff.form.identifierHint" : "staff.form.fixedIdentifierHint",
            )}
          >
            {isIdentifierEditable ? (
              <IdentifierField
                value={field.value}
                onChange={field.onChange}
                isInvalid={fieldState.invalid}
              />
            ) : (
              <Text variant="bodyMedium">{formatIdentifier(field.value)}</Text>
            )}
          </Field>
        )}
      />
      {isRoleEditable && (
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <Field label={t("staff.form.role")}>
              <Column gap="sm" role="radiogroup" aria-label={t("staff.form.role")}>
                {ENUM_VALUES.StaffRole.map((role) => (
                  <OptionTile
                    key={role}
                    hasIndicator
                    icon={STAFF_ROLE_APPEARANCES[role].icon}
                    label={t(`enums.role.${role}`)}
                    hint={t(`staff.form.roleHint.${role}`)}
                    isSelected={role === field.value}
                    onPress={() => field.onChange(role)}
                  />
                ))}
              </Column>
            </Field>
          )}
        />
      )}
      {selectedRole === "coordinator" && openRequestCount > 0 && (
        <Notice
          icon="swap-horizontal"
          tone="warning"
          message={t("staff.form.roleChangeNotice", { count: openRequestCount })}
        />
      )}
      {selectedRole === "advisor" && (
        <Controller
          control={control}
          name="themes"
          render={({ field }) => (
            <Field label={t("staff.form.themes")} hint={t("staff.form.themesHint")}>
              <ChipGroup
                options={ENUM_VALUES.Theme}
                selectedValues={field.value}
                getLabel={(theme) => t(`enums.theme.${theme}`)}
                getIcon={(theme) => THEME_APPEARANCES[theme].icon}
                onToggle={(theme) => field.onChange(toggleValue(field.value, theme))}
              />
            </Field>
          )}
        />
      )}
    </>
  );
}
