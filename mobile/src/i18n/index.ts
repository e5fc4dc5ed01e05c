import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Schemas } from "../api/types";
import { en } from "./en";
import { fr } from "./fr";

export type Language = Schemas["Language"];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: "fr",
  fallbackLng: "fr",
  initAsync: false,
  interpolation: { escapeValue: false },
});
