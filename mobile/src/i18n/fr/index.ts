import { auth } from "./auth";
import { catalog } from "./catalog";
import { common } from "./common";
import { deletions } from "./deletions";
import { enums } from "./enums";
import { errors } from "./errors";
import { map } from "./map";
import { newRequest } from "./newRequest";
import { offers } from "./offers";
import { opportunities } from "./opportunities";
import { opportunityCard } from "./opportunityCard";
import { photos } from "./photos";
import { pin } from "./pin";
import { privacy } from "./privacy";
import { profile } from "./profile";
import { questionnaires } from "./questionnaires";
import { settings } from "./settings";
import { staff } from "./staff";
import { support } from "./support";
import { sync } from "./sync";
import { tracker } from "./tracker";

export const fr = {
  auth,
  catalog,
  common,
  deletions,
  enums,
  errors,
  map,
  newRequest,
  offers,
  opportunities,
  opportunityCard,
  photos,
  pin,
  privacy,
  profile,
  questionnaires,
  settings,
  staff,
  support,
  sync,
  tracker,
};
