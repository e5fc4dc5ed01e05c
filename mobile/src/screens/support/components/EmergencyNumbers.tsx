import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { openDialler } from "../../../components/requests/openDialler";
import { ListGroup, ListRow, Notice, Sheet, SkeletonCards, Text } from "../../../design-system";
import { useConfig } from "../../../hooks/useConfig";

const SERVICES = [
  { name: "police", icon: "shield-outline" },
  { name: "gendarmerie", icon: "shield-half-outline" },
  { name: "fire", icon: "flame-outline" },
  { name: "helpline", icon: "ear-outline" },
] as const;

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  const configQuery = useConfig();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const numbers = configQuery.data?.emergencyNumbers;

  function callNumber(phoneNumber: string): void {
    // The sheet would hide the toast of a device that cannot call.
    setIsSheetVisible(false);
    openDialler(phoneNumber);
  }

  return (
    <>
      <Notice
        icon="call-outline"
        tone="danger"
        message={t("support.emergency.question")}
        action={{ label: t("support.emergency.open"), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        isVisible={isSheetVisible}
        icon="call"
        tone="danger"
        title={t("support.emergency.title")}
        message={t("support.emergency.message")}
        onClose={() => setIsSheetVisible(false)}
      >
        {numbers ? (
          <>
            <ListGroup>
              {SERVICES.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  label={t(`support.emergency.${name}`)}
                  value={numbers[name]}
                  trailing={
                    <Text variant="bodyBold" style={styles.number}>
                      {numbers[name]}
                    </Text>
                  }
                  onPress={() => callNumber(numbers[name])}
                />
              ))}
            </ListGroup>
            <Text variant="caption" tone="secondary">
              {t("support.emergency.abroad")}
            </Text>
          </>
        ) : (
          <QueryPlaceholder
            query={configQuery}
            shape="phone"
            skeleton={<SkeletonCards count={1} />}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 20, lineHeight: 26, letterSpacing: 1 } });
