import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Divider, Notice, spacing, SwitchRow } from "../../../design-system";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useApplicationActions } from "../../../hooks/applications/useApplicationActions";
import { useNotificationPermission } from "../../../hooks/applications/useNotificationPermission";
import { useDevice } from "../../../hooks/useDevice";

/** The last row of a `Card`. */
export function ReminderSwitch({ application }: { application: TrackedApplication }): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const { updateApplication } = useApplicationActions(application.opportunity);

  function setReminderEnabled(reminderEnabled: boolean): void {
    if (reminderEnabled) requestPermission();
    if (reminderEnabled !== application.reminderEnabled)
      void updateApplication({ reminderEnabled });
  }

  return (
    <Column style={styles.container}>
      <Divider />
      <SwitchRow
        icon="notifications-outline"
        label={t("tracker.reminder.label")}
        isOn={application.reminderEnabled && permission === "granted"}
        onChange={setReminderEnabled}
      />
      {application.reminderEnabled && permission === "denied" && (
        <View style={styles.notice}>
          <Notice
            icon="notifications-off-outline"
            tone="warning"
            message={t("tracker.reminder.denied")}
            action={{
              label: t("common.openSettings"),
              onPress: () => void notifications.openSettings(),
            }}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.md },
  notice: { paddingBottom: spacing.md },
});
