import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../../api/errors";
import { DiscardChangesGuard } from "../../components/DiscardChangesGuard";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button, FieldError, Notice, ScrollScreen, showToast } from "../../design-system";
import { useSaveStaffMember } from "../../hooks/staff/useStaff";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { ScreenProps } from "../../navigation/types";
import { ActivationButton } from "./components/ActivationButton";
import { StaffFields } from "./components/StaffFields";
import { EMPTY_STAFF_FORM, staffFormSchema, type StaffFormValues } from "./staffForm";

export function StaffFormScreen({ navigation, route }: ScreenProps<"StaffForm">): ReactElement {
  const { t } = useTranslation();
  const member = route.params?.member;
  const mode = member ? "edit" : "add";
  const isOwnAccount = useCurrentUser().id === member?.id;
  const mutation = useSaveStaffMember();
  const { control, handleSubmit, setError, formState } = useForm<StaffFormValues>({
    resolver: zodResolver(staffFormSchema),
    defaultValues: member ?? EMPTY_STAFF_FORM,
  });

  // In an effect, so that the guard has been lifted by the time the screen closes.
  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  function showSaveError(error: Error): void {
    const errorCode = getErrorCode(error);
    // The identifier is the only field whose format the server alone checks.
    const isIdentifierInvalid = !member && errorCode === "validation_failed";
    setError(isIdentifierInvalid ? "identifier" : "root", { message: t(`errors.${errorCode}`) });
  }

  function saveMember({ identifier, ...fields }: StaffFormValues): void {
    mutation.mutate(
      member
        ? { kind: "update", staffId: member.id, body: fields }
        : { kind: "add", body: { ...fields, identifier } },
      {
        onSuccess: ({ fullName }) =>
          showToast({ kind: "success", message: t(`staff.form.${mode}.done`, { name: fullName }) }),
        onError: showSaveError,
      },
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader backKind="close" title={t(`staff.form.${mode}.title`)} />}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label={t(`staff.form.${mode}.submit`)}
            isLoading={mutation.isPending}
            onPress={() => void handleSubmit(saveMember)()}
          />
        </>
      }
    >
      {member?.isActive === false && (
        <Notice icon="ban" tone="danger" message={t("staff.form.deactivatedNotice")} />
      )}
      <StaffFields
        control={control}
        isIdentifierEditable={!member}
        isRoleEditable={!isOwnAccount}
        openRequestCount={member?.role === "advisor" ? member.openRequestCount : 0}
      />
      {isOwnAccount && (
        <Notice
          icon="information-circle-outline"
          tone="info"
          message={t("staff.form.ownAccountNotice")}
        />
      )}
      {member && !isOwnAccount && (
        <ActivationButton
          member={member}
          onChanged={(savedMember) => navigation.setParams({ member: savedMember })}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !mutation.isSuccess} />
    </ScrollScreen>
  );
}
