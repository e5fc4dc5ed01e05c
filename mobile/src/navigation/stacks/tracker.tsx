export type TrackerParamList = { ApplicationDetail: { opportunityId: string } };

export const trackerScreens = <></>;
