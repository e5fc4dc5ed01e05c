import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { Column, Row } from "../../design-system";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";
import { useActiveImports } from "../../hooks/photos/usePhotoImport";
import type { PhotoItem } from "../../hooks/photos/useRequestPhotos";
import { AddFirstPhotoButton, AddPhotoTile } from "./AddPhotoButtons";
import { PhotoPicker } from "./PhotoPicker";
import { PhotoTile, PreparingTile } from "./PhotoTiles";
import { RemovePhotoSheet } from "./RemovePhotoSheet";

interface PhotoGridProps {
  target: PhotoTarget;
  items: PhotoItem[];
  isEditable: boolean;
}

/** A request's photo slots: its photos, those being prepared, then the button that adds one. */
export function PhotoGrid({ target, items, isEditable }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const imports = useActiveImports(target);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);

  const isDraft = target.kind === "draft";
  const usedSlotCount = items.length + imports.filter((entry) => !entry.replacedPhotoId).length;
  // More than the limit when another phone filled the request while a photo was queued here.
  const slotCount = Math.max(LIMITS.maxRequestPhotos, usedSlotCount);

  const openPicker = (): void => setIsPickerOpen(true);

  function openViewer(initialIndex: number): void {
    navigation.navigate("PhotoViewer", {
      photos: items.map(({ photo }) => photo),
      initialIndex,
      editableTarget: isEditable ? target : undefined,
    });
  }

  function renderSlot(index: number): ReactElement | null {
    if (index === usedSlotCount && isEditable) return <AddPhotoTile onPress={openPicker} />;
    if (index >= usedSlotCount) return null;
    const item = items[index];
    if (!item || imports.some((entry) => entry.replacedPhotoId === item.photo.id)) {
      return <PreparingTile />;
    }
    const isUnsent = isDraft || item.upload !== undefined;
    return (
      <PhotoTile
        item={item}
        number={index + 1}
        onOpen={() => openViewer(index)}
        onRemove={isUnsent && isEditable ? () => setPhotoIdToRemove(item.photo.id) : undefined}
      />
    );
  }

  return (
    <Column>
      {usedSlotCount === 0 ? (
        <AddFirstPhotoButton hasHint={isDraft} isDisabled={!isEditable} onPress={openPicker} />
      ) : (
        <Row gap="sm">
          {Array.from({ length: slotCount }, (_, index) => (
            <Column key={index} fill>
              {renderSlot(index)}
            </Column>
          ))}
        </Row>
      )}
      <PhotoPicker
        isVisible={isPickerOpen}
        title={t("photos.add")}
        options={{ target, maxCount: slotCount - usedSlotCount }}
        onClose={() => setIsPickerOpen(false)}
      />
      <RemovePhotoSheet
        target={target}
        photoId={photoIdToRemove}
        onClose={() => setPhotoIdToRemove(null)}
      />
    </Column>
  );
}
