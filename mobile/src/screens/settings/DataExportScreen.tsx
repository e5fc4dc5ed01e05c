import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../api/errors";
import { IconList } from "../../components/IconList";
import { Introduction } from "../../components/Introduction";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button, Card, FieldError, Notice, ScrollScreen } from "../../design-system";
import { useDataExport } from "../../hooks/account/useDataExport";
import { DATA_CATEGORIES } from "./dataCategories";

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { exportData, isPending, error } = useDataExport();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t("settings.export.title")} />}
      footer={
        <>
          {error && (
            <FieldError
              message={
                error instanceof ApiError ? t(`errors.${error.code}`) : t("settings.export.failed")
              }
            />
          )}
          <Button
            icon="share-outline"
            label={t("settings.export.action")}
            isLoading={isPending}
            onPress={exportData}
          />
        </>
      }
    >
      <Introduction
        icon="download"
        title={t("settings.export.heading")}
        message={t("settings.export.message")}
      />
      <Card>
        <IconList
          items={DATA_CATEGORIES}
          tone="accent"
          getLabel={(name) => t(`settings.export.contents.${name}`)}
        />
      </Card>
      <Notice icon="shield-checkmark-outline" message={t("settings.export.warning")} />
    </ScrollScreen>
  );
}
