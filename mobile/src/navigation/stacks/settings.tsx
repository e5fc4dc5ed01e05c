export type SettingsParamList = { DeleteAccount: undefined };

export const settingsScreens = <></>;
