import { useController, useFormContext } from "react-hook-form";
import type { OfferFieldName, OfferFormValues } from "./formValues";

export interface OfferField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** Errors come from the server, which holds the rules; a change clears the field's error. */
export function useOfferField<Name extends OfferFieldName>(
  name: Name,
): OfferField<OfferFormValues[Name]> {
  const { clearErrors } = useFormContext<OfferFormValues>();
  const { field, fieldState } = useController<OfferFormValues>({ name });
  return {
    value: field.value as OfferFormValues[Name],
    error: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      clearErrors(name);
    },
  };
}
