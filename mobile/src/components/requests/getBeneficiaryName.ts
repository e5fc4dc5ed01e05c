import type { TFunction } from "i18next";
import type { Schemas } from "../../api/types";

export function getBeneficiaryName(
  t: TFunction,
  { beneficiary }: Schemas["RequestSummary"],
): string {
  if (!beneficiary) return t("support.staff.erased");
  return beneficiary.fullName ?? t("support.staff.unnamed");
}
