import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import { formatByteCount } from "../../../components/photos/formatByteCount";
import { PhotoGrid } from "../../../components/photos/PhotoGrid";
import { Field, useIsLargeText } from "../../../design-system";
import type { LocalPhoto } from "../../../store/localPhotos";

interface DraftPhotosFieldProps {
  photos: LocalPhoto[];
  isEditable: boolean;
}

export function DraftPhotosField({ photos, isEditable }: DraftPhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countLabel = t("newRequest.photos.counter", {
    photoCount: photos.length,
    maxCount: LIMITS.maxRequestPhotos,
  });
  const sizeLabel = formatByteCount(photos.reduce((total, { byteCount }) => total + byteCount, 0));
  const counter = isLargeText ? countLabel : `${countLabel} · ${sizeLabel}`;
  return (
    <Field
      label={t("newRequest.photos.label")}
      counter={photos.length > 0 ? counter : undefined}
      hint={photos.length > 0 ? t("newRequest.photos.hint") : undefined}
    >
      <PhotoGrid
        target={{ kind: "draft" }}
        items={photos.map((photo) => ({ photo }))}
        isEditable={isEditable}
      />
    </Field>
  );
}
