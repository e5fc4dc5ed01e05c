import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { Notice } from "../../design-system";
import { toggleValue } from "../../domain/toggleValue";
import { useCatalogLabels } from "../../hooks/catalog/useCatalogLabels";
import { ChipGroup } from "../ChipGroup";

export interface SkillSelectionProps {
  /** Catalog ids, and the text of custom skills. */
  value: string[];
  onChange: (skills: string[]) => void;
}

interface SkillChipsProps extends SkillSelectionProps {
  skills: string[];
  /** Typed text to offer after `skills`. */
  customSkill?: string;
}

/** Toggles each of `skills` in `value`. A skill over the limit is refused beside the chip that was pressed. */
export function SkillChips({
  skills,
  customSkill,
  value,
  onChange,
}: SkillChipsProps): ReactElement {
  const { t } = useTranslation();
  const { getSkillLabel } = useCatalogLabels();
  const [hasRefusedSkill, setHasRefusedSkill] = useState(false);

  function toggleSkill(skill: string): void {
    const nextValue = toggleValue(value, skill);
    const exceedsLimit = nextValue.length > LIMITS.maxSkills;
    setHasRefusedSkill(exceedsLimit);
    if (!exceedsLimit) onChange(nextValue);
  }

  return (
    <>
      {hasRefusedSkill && value.length >= LIMITS.maxSkills && (
        <Notice
          isAlert
          icon="information-circle-outline"
          tone="accent"
          message={t("catalog.limitReached", { max: LIMITS.maxSkills })}
        />
      )}
      <ChipGroup
        options={customSkill ? [...skills, customSkill] : skills}
        selectedValues={value}
        getLabel={(skill) =>
          skill === customSkill ? t("catalog.addCustomSkill", { skill }) : getSkillLabel(skill)
        }
        onToggle={toggleSkill}
      />
    </>
  );
}
