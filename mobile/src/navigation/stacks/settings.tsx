import { PinSettingsScreen } from "../../screens/pin/PinSettingsScreen";
import { AboutScreen } from "../../screens/settings/AboutScreen";
import { AccessLogScreen } from "../../screens/settings/AccessLogScreen";
import { ChangeIdentifierScreen } from "../../screens/settings/ChangeIdentifierScreen";
import { DataExportScreen } from "../../screens/settings/DataExportScreen";
import { DeleteAccountScreen } from "../../screens/settings/DeleteAccountScreen";
import { Stack } from "../Stack";

export type SettingsParamList = {
  About: undefined;
  AccessLog: undefined;
  ChangeIdentifier: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  PinSettings: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="AccessLog" component={AccessLogScreen} />
    <Stack.Screen name="ChangeIdentifier" component={ChangeIdentifierScreen} />
    <Stack.Screen name="DataExport" component={DataExportScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="PinSettings" component={PinSettingsScreen} />
  </>
);
