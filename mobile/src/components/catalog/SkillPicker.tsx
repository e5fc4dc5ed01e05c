import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { Column, Field } from "../../design-system";
import { suggestSkills } from "../../domain/skillSearch";
import { useCatalog } from "../../hooks/catalog/useCatalog";
import { CatalogPlaceholder } from "./CatalogPlaceholder";
import { SkillBrowser } from "./SkillBrowser";
import { SkillChips } from "./SkillChips";
import { SkillSearch, type SkillSearchProps } from "./SkillSearch";

interface SkillPickerProps extends SkillSearchProps {
  /** Shown above the selected skills. */
  label: string;
  suggestionsLabel?: string;
  /** The sectors that suggestions come from. */
  sectorIds: string[];
  error?: string;
}

export function SkillPicker({
  label,
  suggestionsLabel,
  sectorIds,
  error,
  onSearchStart,
  ...selection
}: SkillPickerProps): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const selectedCount = selection.value.length;
  const suggestions = catalog ? suggestSkills(catalog, sectorIds, selection.value) : [];
  return (
    <Column gap="lg">
      <SkillSearch {...selection} onSearchStart={onSearchStart} />
      <Field
        label={label}
        counter={t("catalog.skillCounter", { selectedCount, max: LIMITS.maxSkills })}
        hint={selectedCount === 0 ? t("catalog.noSkills") : undefined}
        error={error}
      >
        <SkillChips {...selection} skills={selection.value} />
      </Field>
      {suggestions.length > 0 && (
        <Field label={suggestionsLabel ?? t("catalog.suggestions")}>
          <SkillChips {...selection} skills={suggestions} />
        </Field>
      )}
      {catalog ? (
        <SkillBrowser {...selection} catalog={catalog} />
      ) : (
        <CatalogPlaceholder query={catalogQuery} />
      )}
    </Column>
  );
}
