import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button, hideToast, Notice, ScrollScreen } from "../../design-system";
import { getFollowUpDayCount } from "../../hooks/applications/applicationSchedule";
import { applicationsQuery } from "../../hooks/applications/queries";
import {
  isCreationRefused,
  type TrackedApplication,
} from "../../hooks/applications/trackedApplication";
import { useApplication } from "../../hooks/applications/useApplications";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import type { ScreenProps } from "../../navigation/types";
import { AcceptedCard } from "./components/AcceptedCard";
import { ApplicationSummary } from "./components/ApplicationSummary";
import { HistoryTimeline } from "./components/HistoryTimeline";
import { InterviewCard } from "./components/InterviewCard";
import { MissingApplication } from "./components/MissingApplication";
import { NoteField } from "./components/NoteField";
import { OrganiserContacts } from "./components/OrganiserContacts";
import { RejectedSection } from "./components/RejectedSection";
import { RemoveAction } from "./components/RemoveAction";
import { StatusAction } from "./components/StatusAction";
import { useLocalDay } from "./useLocalDay";
import { useNoteEditor } from "./useNoteEditor";

function ApplicationDetail({ application }: { application: TrackedApplication }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(applicationsQuery);
  const isReadOnly = useIsReadOnly();
  const localDay = useLocalDay();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { opportunity, status } = application;
  const isEditable = !isReadOnly && !isCreationRefused(application);
  const followUpDayCount = getFollowUpDayCount(application);
  const noteEditor = useNoteEditor(application, isEditable);

  // The undo action of "Mark as applied" would also delete whatever is entered on this screen.
  useEffect(() => hideToast(), []);

  function submitNote(): void {
    Keyboard.dismiss();
    void noteEditor.saveNote();
  }

  // The footer stays above the keyboard, so it holds the action that ends the typing.
  const mainAction = noteEditor.canSave ? (
    <Button icon="checkmark" label={t("tracker.note.save")} onPress={submitNote} />
  ) : (
    <StatusAction
      application={application}
      onChanged={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
    />
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          updatedAt={query.dataUpdatedAt}
          title={t("tracker.detail.title")}
          trailing={isEditable && <RemoveAction opportunity={opportunity} />}
        />
      }
      footer={isEditable && mainAction}
    >
      <ApplicationSummary application={application} />
      {followUpDayCount !== null && (
        <Notice
          icon="hourglass-outline"
          tone="accent"
          message={t("tracker.detail.askForNews", { dayCount: followUpDayCount })}
        />
      )}
      {status === "interview" && (
        <InterviewCard key={localDay} application={application} isEditable={isEditable} />
      )}
      {status === "accepted" && <AcceptedCard />}
      {status === "rejected" && <RejectedSection />}
      <HistoryTimeline history={application.history} />
      <NoteField editor={noteEditor} isEditable={isEditable} />
      <OrganiserContacts opportunityId={opportunity.id} />
    </ScrollScreen>
  );
}

export function ApplicationDetailScreen({ route }: ScreenProps<"ApplicationDetail">): ReactElement {
  const application = useApplication(route.params.opportunityId);
  return application ? <ApplicationDetail application={application} /> : <MissingApplication />;
}
