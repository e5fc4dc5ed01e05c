import { useController } from "react-hook-form";
import type { ProfileFieldName, ProfileValues } from "../../../domain/profileForm";

interface ProfileField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that bind an input to the field `name`; `error` is `errorMessage` while it is invalid. */
export function useProfileField<Name extends ProfileFieldName>(
  name: Name,
  errorMessage?: string,
): ProfileField<ProfileValues[Name]> {
  const { field, fieldState } = useController<ProfileValues, Name>({ name });
  return {
    value: field.value as ProfileValues[Name],
    onChange: field.onChange,
    error: fieldState.invalid ? errorMessage : undefined,
  };
}
