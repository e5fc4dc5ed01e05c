export type StaffParamList = { StaffList: undefined };

export const staffScreens = <></>;
