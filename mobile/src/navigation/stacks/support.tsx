export type SupportParamList = { RequestDetail: { requestId: string } };

export const supportScreens = <></>;
