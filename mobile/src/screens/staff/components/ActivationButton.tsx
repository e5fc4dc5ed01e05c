import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import { Button, ConfirmSheet, showToast } from "../../../design-system";
import { useSaveStaffMember } from "../../../hooks/staff/useStaff";

interface ActivationButtonProps {
  member: Schemas["StaffMember"];
  onChanged: (member: Schemas["StaffMember"]) => void;
}

/** Deactivates an active member or reactivates an inactive one, after a confirmation. */
export function ActivationButton({ member, onChanged }: ActivationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useSaveStaffMember();
  const { isActive, fullName: name, openRequestCount } = member;
  const action = isActive ? "deactivate" : "reactivate";
  const icon = isActive ? "ban" : "refresh";

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (mutation.isError) mutation.reset();
  }

  function toggleActivation(): void {
    mutation.mutate(
      { kind: "update", staffId: member.id, body: { isActive: !isActive } },
      {
        onSuccess(savedMember) {
          setIsSheetOpen(false);
          showToast({ kind: "success", message: t(`staff.${action}.done`, { name }) });
          onChanged(savedMember);
        },
      },
    );
  }

  return (
    <>
      <Button
        isCompact
        variant={isActive ? "danger" : "secondary"}
        icon={icon}
        label={t(`staff.${action}.label`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isVisible={isSheetOpen}
        isDestructive={isActive}
        icon={icon}
        title={t(`staff.${action}.title`, { name })}
        message={
          isActive
            ? t("staff.deactivate.message", { count: openRequestCount })
            : t("staff.reactivate.message")
        }
        confirmLabel={t(`staff.${action}.confirm`)}
        isLoading={mutation.isPending}
        error={mutation.isError ? t(`errors.${getErrorCode(mutation.error)}`) : undefined}
        onConfirm={toggleActivation}
        onClose={closeSheet}
      />
    </>
  );
}
