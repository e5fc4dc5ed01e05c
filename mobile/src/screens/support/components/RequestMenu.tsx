import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, ListGroup, ListRow, Sheet, type IconName } from "../../../design-system";

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

/** An item runs once the menu is gone, so it may open another sheet. */
export function RequestMenu({ items }: { items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const selectedItem = useRef<MenuItem>(null);

  function selectItem(item: MenuItem): void {
    selectedItem.current = item;
    setIsVisible(false);
  }

  function runSelectedItem(): void {
    selectedItem.current?.onSelect();
    selectedItem.current = null;
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("support.detail.options")}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        title={t("support.detail.options")}
        onClose={() => setIsVisible(false)}
        onDismissed={runSelectedItem}
      >
        <ListGroup>
          {items.map((item) => (
            <ListRow
              key={item.label}
              icon={item.icon}
              label={item.label}
              isDestructive={item.isDestructive}
              onPress={() => selectItem(item)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
