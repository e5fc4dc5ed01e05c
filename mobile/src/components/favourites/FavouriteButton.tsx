import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { IconButton, showToast } from "../../design-system";
import { useFavouriteSavedAt } from "../../hooks/favourites/useFavouriteSavedAt";
import { setFavouriteWrite } from "../../hooks/favourites/writes";
import { useEnqueueWrite } from "../../hooks/useEnqueueWrite";

interface FavouriteButtonProps {
  opportunity: Schemas["OpportunityCard"];
  variant: "plain" | "circle";
}

export function FavouriteButton({ opportunity, variant }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const savedAt = useFavouriteSavedAt(opportunity.id);
  const setFavourite = useEnqueueWrite(setFavouriteWrite);
  const isFavourite = savedAt !== null;

  async function toggleFavourite(): Promise<void> {
    const isQueued = await setFavourite({
      opportunity,
      savedAt: isFavourite ? null : new Date().toISOString(),
    });
    if (!isQueued || !isFavourite) return;
    showToast({
      kind: "info",
      message: t("tracker.favourites.removed"),
      // The original `savedAt` restores the favourite's position in the list.
      action: {
        label: t("common.undo"),
        onPress: () => void setFavourite({ opportunity, savedAt }),
      },
    });
  }

  return (
    <IconButton
      variant={variant}
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite ? "danger" : "secondary"}
      label={t(isFavourite ? "tracker.favourites.remove" : "tracker.favourites.add")}
      onPress={() => void toggleFavourite()}
    />
  );
}
