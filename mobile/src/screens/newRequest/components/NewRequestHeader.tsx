import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { IconLabel } from "../../../design-system";

export function NewRequestHeader({ isDraftSaved }: { isDraftSaved?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      backKind="close"
      title={t("newRequest.title")}
      trailing={
        isDraftSaved && (
          <View style={styles.draftLabel}>
            <IconLabel icon="checkmark" label={t("newRequest.draftSaved")} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ draftLabel: { maxWidth: "36%" } });
