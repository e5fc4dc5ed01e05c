import { accountHandlers } from "./account";
import { authHandlers } from "./auth";
import { mapHandlers } from "./map";
import { offersHandlers } from "./offers";
import { opportunitiesHandlers } from "./opportunities";
import { photosHandlers } from "./photos";
import { profileHandlers } from "./profile";
import { questionnairesHandlers } from "./questionnaires";
import { requestsHandlers } from "./requests";
import { staffHandlers } from "./staff";
import { trackerHandlers } from "./tracker";

export const handlers = [
  ...authHandlers,
  ...profileHandlers,
  ...mapHandlers,
  ...opportunitiesHandlers,
  ...trackerHandlers,
  ...requestsHandlers,
  ...photosHandlers,
  ...staffHandlers,
  ...offersHandlers,
  ...questionnairesHandlers,
  ...accountHandlers,
];
