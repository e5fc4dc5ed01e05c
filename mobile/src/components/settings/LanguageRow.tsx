import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import { ListRow, OptionSheet } from "../../design-system";
import { useEnqueueWrite } from "../../hooks/useEnqueueWrite";
import { updateUserWrite } from "../../hooks/user/writes";
import type { Language } from "../../i18n";
import { useFormatters } from "../../i18n/useFormatters";
import { saveLanguage } from "../../store/languagePreference";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const updateUser = useEnqueueWrite(updateUserWrite);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(nextLanguage: Language): void {
    void saveLanguage(nextLanguage);
    void updateUser({ language: nextLanguage });
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        label={t("settings.language.title")}
        value={t(`enums.language.${language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t("settings.language.title")}
        message={t("settings.language.message")}
        options={ENUM_VALUES.Language.map((value) => ({
          value,
          label: t(`enums.language.${value}`),
        }))}
        value={language}
        onSelect={selectLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
