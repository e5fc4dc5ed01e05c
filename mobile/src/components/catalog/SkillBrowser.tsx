import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Button, ListGroup, ListRow, Sheet } from "../../design-system";
import { useCatalogLabels } from "../../hooks/catalog/useCatalogLabels";
import { getSectorIcon } from "./sectorIcons";
import { SkillChips, type SkillSelectionProps } from "./SkillChips";

/** A button that opens the whole catalog by sector, so that every skill is reachable without typing. */
export function SkillBrowser({
  catalog,
  ...selection
}: SkillSelectionProps & { catalog: Schemas["Catalog"] }): ReactElement {
  const { t } = useTranslation();
  const { getSectorLabel } = useCatalogLabels();
  const [isOpen, setIsOpen] = useState(false);
  const [sectorId, setSectorId] = useState<string | null>(null);

  function openSheet(): void {
    setSectorId(null);
    setIsOpen(true);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="list-outline"
        label={t("catalog.browse")}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={sectorId ? getSectorLabel(sectorId) : t("catalog.chooseSector")}
        onClose={() => setIsOpen(false)}
      >
        {sectorId ? (
          <>
            <SkillChips
              {...selection}
              skills={catalog.skills
                .filter((skill) => skill.sectorId === sectorId)
                .map(({ id }) => id)}
            />
            <Button
              variant="text"
              icon="chevron-back"
              label={t("catalog.otherSectors")}
              onPress={() => setSectorId(null)}
            />
            <Button label={t("catalog.done")} onPress={() => setIsOpen(false)} />
          </>
        ) : (
          <ListGroup>
            {catalog.sectors.map(({ id }) => (
              <ListRow
                key={id}
                icon={getSectorIcon(id)}
                label={getSectorLabel(id)}
                onPress={() => setSectorId(id)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
