import type { ReactElement } from "react";
import { Field } from "../../design-system";
import { toggleValue } from "../../domain/toggleValue";
import { useCatalog } from "../../hooks/catalog/useCatalog";
import { useCatalogLabels } from "../../hooks/catalog/useCatalogLabels";
import { ChipGroup } from "../ChipGroup";
import { CatalogPlaceholder } from "./CatalogPlaceholder";
import { getSectorIcon } from "./sectorIcons";

interface SectorPickerProps {
  label: string;
  value: string[];
  onChange: (sectorIds: string[]) => void;
  hint?: string;
  error?: string;
}

export function SectorPicker({ value, onChange, ...fieldProps }: SectorPickerProps): ReactElement {
  const catalogQuery = useCatalog();
  const { getSectorLabel } = useCatalogLabels();
  return (
    <Field {...fieldProps}>
      {catalogQuery.data ? (
        <ChipGroup
          options={catalogQuery.data.sectors.map(({ id }) => id)}
          selectedValues={value}
          getLabel={getSectorLabel}
          getIcon={getSectorIcon}
          onToggle={(sectorId) => onChange(toggleValue(value, sectorId))}
        />
      ) : (
        <CatalogPlaceholder query={catalogQuery} />
      )}
    </Field>
  );
}
