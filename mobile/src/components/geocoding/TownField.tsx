import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Chip, Column, Row, TextField } from "../../design-system";
import { useTownSuggestions } from "../../hooks/geocoding/useTownSuggestions";

interface TownFieldProps {
  label: string;
  value: string;
  /** Restricts the suggestions. */
  region: Schemas["Region"] | null;
  onChange: (town: string) => void;
  error?: string;
}

/** Accepts any text, because the gazetteer lists no villages. */
export function TownField({ label, value, region, onChange, error }: TownFieldProps): ReactElement {
  const { t } = useTranslation();
  const suggestions = useTownSuggestions(value, region);

  function selectTown(town: string): void {
    onChange(town);
    Keyboard.dismiss();
  }

  return (
    <Column gap="sm">
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        error={error}
        maxLength={LIMITS.town.max}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <Row wrap gap="sm" role="radiogroup" aria-label={t("map.location.suggestions")}>
          {suggestions.map((town) => (
            <Chip
              key={town}
              icon="location-outline"
              label={town}
              onPress={() => selectTown(town)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
