export type OffersParamList = { OfferForm: undefined };

export const offersScreens = <></>;
