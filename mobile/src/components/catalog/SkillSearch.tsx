import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { Column, useIsLargeText } from "../../design-system";
import { buildSkillIndex, isNewCustomSkill, searchSkills } from "../../domain/skillSearch";
import { countCharacters } from "../../domain/text";
import { useCatalog } from "../../hooks/catalog/useCatalog";
import { SearchField } from "../SearchField";
import { SkillChips, type SkillSelectionProps } from "./SkillChips";

export interface SkillSearchProps extends SkillSelectionProps {
  /** Called when typing starts, so that the screen can scroll the results above the keyboard. */
  onSearchStart?: () => void;
}

export function SkillSearch({ value, onChange, onSearchStart }: SkillSearchProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { data: catalog } = useCatalog();
  const index = useMemo(() => buildSkillIndex(catalog?.skills ?? []), [catalog]);
  const [query, setQuery] = useState("");
  const isTooLong = countCharacters(query) > LIMITS.customSkill.max;

  function changeQuery(text: string): void {
    if (query === "") onSearchStart?.();
    setQuery(text);
  }

  function changeSkills(skills: string[]): void {
    setQuery("");
    onChange(skills);
  }

  return (
    <Column gap="sm">
      <SearchField
        label={t("catalog.searchLabel")}
        placeholder={t(
          isLargeText ? "catalog.shortSearchPlaceholder" : "catalog.searchPlaceholder",
        )}
        error={isTooLong ? t("catalog.skillTooLong", { max: LIMITS.customSkill.max }) : undefined}
        value={query}
        onChangeText={changeQuery}
      />
      {query !== "" && (
        <SkillChips
          skills={searchSkills(index, query)}
          customSkill={isNewCustomSkill(index, query, value) ? query.trim() : undefined}
          value={value}
          onChange={changeSkills}
        />
      )}
    </Column>
  );
}
