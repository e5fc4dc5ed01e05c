import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../../api/constants";
import { IconButton, spacing, TextField } from "../../../design-system";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      label={t("opportunities.search.label")}
      placeholder={t("opportunities.search.placeholder")}
      icon="search-outline"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      maxLength={LIMITS.searchQuery.max}
      trailing={
        props.value !== "" && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon="close-circle"
              tone="tertiary"
              label={t("opportunities.search.clear")}
              onPress={() => props.onChangeText("")}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -spacing.md } });
