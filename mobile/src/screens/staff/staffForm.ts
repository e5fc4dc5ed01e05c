import { z } from "zod";
import { ENUM_VALUES, LIMITS } from "../../api/constants";
import { hasValidLength } from "../../domain/text";

export const staffFormSchema = z.object({
  fullName: z.string().refine((name) => hasValidLength(name, LIMITS.fullName)),
  identifier: z.string().trim().min(1),
  role: z.enum(ENUM_VALUES.StaffRole),
  themes: z.array(z.enum(ENUM_VALUES.Theme)),
});

export type StaffFormValues = z.infer<typeof staffFormSchema>;

export const EMPTY_STAFF_FORM: StaffFormValues = {
  fullName: "",
  identifier: "",
  role: "advisor",
  themes: [],
};
