import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { ENUM_VALUES } from "../api/constants";
import { i18n, type Language } from "../i18n";

const STORAGE_KEY = "preferences:v1:language";

function isLanguage(code: string | null): code is Language {
  return ENUM_VALUES.Language.some((language) => language === code);
}

/** Applies the stored choice, else the first supported device language, else French. */
export async function restoreLanguage(): Promise<void> {
  const candidates = [
    await AsyncStorage.getItem(STORAGE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  await i18n.changeLanguage(candidates.find(isLanguage) ?? "fr");
}

export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
