import { ApplicationDetailScreen } from "../../screens/tracker/ApplicationDetailScreen";
import { InterviewScreen } from "../../screens/tracker/InterviewScreen";
import { Stack } from "../Stack";

export type TrackerParamList = {
  ApplicationDetail: { opportunityId: string };
  Interview: { opportunityId: string };
};

export const trackerScreens = (
  <>
    <Stack.Screen
      name="ApplicationDetail"
      component={ApplicationDetailScreen}
      getId={({ params }) => params.opportunityId}
    />
    <Stack.Screen name="Interview" component={InterviewScreen} />
  </>
);
