import type { Schemas } from "../../api/types";

export type PhotosParamList = {
  NewRequest: { theme?: Schemas["Theme"]; refusedRequestId?: string } | undefined;
};

export const photosScreens = <></>;
