export type ProfileParamList = { ProfileSetup: { step?: 1 | 2 | 3 } | undefined };

export const profileScreens = <></>;
