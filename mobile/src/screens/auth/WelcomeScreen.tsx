import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import {
  Button,
  Column,
  IconLabel,
  Logo,
  OptionTile,
  Row,
  ScrollScreen,
  Text,
  useIsLargeText,
} from "../../design-system";
import type { ScreenProps } from "../../navigation/types";
import { saveLanguage } from "../../store/languagePreference";
import { WelcomeMap } from "./components/WelcomeMap";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { t, i18n } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <ScrollScreen
      header={
        <Row gap="md">
          <Logo />
          <Text variant="title">Sanaga</Text>
        </Row>
      }
    >
      {!isLargeText && <WelcomeMap />}
      <Column gap="sm">
        <Text variant="hero" role="heading">
          {t("auth.welcome.titleStart")}{" "}
          <Text variant="hero" tone="accent">
            {t("auth.welcome.titleEnd")}
          </Text>
        </Text>
        <Text tone="secondary">{t("auth.welcome.message")}</Text>
      </Column>
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t("auth.welcome.language")}>
        {ENUM_VALUES.Language.map((language) => (
          <Column key={language} fill style={isLargeText && { minWidth: "100%" }}>
            <OptionTile
              label={t(`enums.language.${language}`)}
              icon={i18n.language === language ? "checkmark-circle" : "ellipse-outline"}
              isSelected={i18n.language === language}
              onPress={() => void saveLanguage(language)}
            />
          </Column>
        ))}
      </Row>
      <Button label={t("auth.welcome.start")} onPress={() => navigation.navigate("SignIn")} />
      <Row justify="center">
        <IconLabel icon="lock-closed-outline" label={t("auth.welcome.assurance")} />
      </Row>
    </ScrollScreen>
  );
}
