export type OpportunitiesParamList = { OpportunityDetail: { opportunityId: string } };

export const opportunitiesScreens = <></>;
