import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../api/constants";
import { IconButton, spacing, TextField } from "../design-system";

interface SearchFieldProps {
  /** For screen readers only. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  error?: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search-outline"
      returnKeyType="search"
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
