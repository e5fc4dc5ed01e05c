import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useApplications } from "../../hooks/applications/useApplications";
import { useReminderSync } from "../../hooks/applications/useReminderSync";
import { useFavourites } from "../../hooks/favourites/useFavourites";
import { usePrefetchOpportunityDetails } from "../../hooks/opportunities/usePrefetchOpportunityDetails";
import { useDevice } from "../../hooks/useDevice";

/** Mounted with the beneficiary's tabs, so that the lists and reminders work before the Tracker tab is opened. */
export function useTrackerSync(): void {
  const navigation = useNavigation();
  const { notifications } = useDevice();
  const { applications } = useApplications();
  const { favourites } = useFavourites();

  usePrefetchOpportunityDetails(
    [...favourites, ...applications].map(({ opportunity }) => opportunity.id),
  );
  useReminderSync(applications);
  useEffect(
    () =>
      notifications.subscribeToReminderTaps((opportunityId) =>
        navigation.navigate("ApplicationDetail", { opportunityId }),
      ),
    [navigation, notifications],
  );
}
