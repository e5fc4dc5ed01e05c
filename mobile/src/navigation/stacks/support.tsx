import { RequestDetailScreen } from "../../screens/support/RequestDetailScreen";
import { Stack } from "../Stack";

export type SupportParamList = { RequestDetail: { requestId: string } };

export const supportScreens = <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />;
