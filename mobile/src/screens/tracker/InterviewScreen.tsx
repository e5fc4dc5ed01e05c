import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { LIMITS } from "../../api/constants";
import { DiscardChangesGuard } from "../../components/DiscardChangesGuard";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button, Notice, ScrollScreen, Text, TextField } from "../../design-system";
import { hasValidLength } from "../../domain/text";
import { getReminderTime } from "../../hooks/applications/applicationSchedule";
import type { TrackedApplication } from "../../hooks/applications/trackedApplication";
import { useApplicationActions } from "../../hooks/applications/useApplicationActions";
import { useApplication } from "../../hooks/applications/useApplications";
import { useNotificationPermission } from "../../hooks/applications/useNotificationPermission";
import type { ScreenProps } from "../../navigation/types";
import { InterviewDateFields } from "./components/InterviewDateFields";
import { MissingApplication } from "./components/MissingApplication";

const interviewFormSchema = z.object({
  date: z.date().nullable(),
  location: z
    .string()
    .trim()
    .refine((text) => hasValidLength(text, LIMITS.interviewLocation)),
});
type InterviewFormValues = z.infer<typeof interviewFormSchema>;

function InterviewForm({ application }: { application: TrackedApplication }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateApplication } = useApplicationActions(application.opportunity);
  const { requestPermission } = useNotificationPermission();
  const { interviewAt, interviewLocation, reminderEnabled } = application;
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm<InterviewFormValues>({
    resolver: zodResolver(interviewFormSchema),
    defaultValues: {
      date: interviewAt ? new Date(interviewAt) : null,
      location: interviewLocation ?? "",
    },
  });

  async function saveInterview({ date, location }: InterviewFormValues): Promise<void> {
    const changes = {
      interviewAt: date?.toISOString() ?? null,
      interviewLocation: location || null,
    };
    if (isDirty && !(await updateApplication(changes))) return;
    if (reminderEnabled && getReminderTime(date) !== null) requestPermission();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader backKind="close" title={t("tracker.interview.title")} />}
      footer={
        <Button
          label={t("common.save")}
          isLoading={isSubmitting}
          onPress={() => void handleSubmit(saveInterview)()}
        />
      }
    >
      <Text tone="secondary">{t("tracker.interview.introduction")}</Text>
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <InterviewDateFields value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <TextField
            icon="location-outline"
            label={t("tracker.interview.location")}
            placeholder={t("tracker.interview.locationPlaceholder")}
            error={
              fieldState.error &&
              t("tracker.interview.locationTooLong", { max: LIMITS.interviewLocation.max })
            }
            enterKeyHint="done"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {reminderEnabled && (
        <Notice icon="notifications-outline" message={t("tracker.reminder.hint")} />
      )}
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScrollScreen>
  );
}

export function InterviewScreen({ route }: ScreenProps<"Interview">): ReactElement {
  const application = useApplication(route.params.opportunityId);
  return application ? <InterviewForm application={application} /> : <MissingApplication />;
}
