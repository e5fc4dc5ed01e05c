import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Sheet } from "../../design-system";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { UnsentWriteCard } from "./UnsentWriteCard";

/** Counts the failed and refused `writes`, and lists them in a sheet. */
export function UnsentWritesNotice({ writes }: { writes: QueuedWrite[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function openRequest(requestId: string): void {
    closeSheet();
    navigation.navigate("RequestDetail", { requestId }, { pop: true });
  }

  return (
    <>
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        message={t("sync.notice", { count: writes.length })}
        action={{ label: t("sync.review"), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t("sync.title")}
        message={t("sync.message")}
        onClose={closeSheet}
      >
        {writes.map((write) => (
          <UnsentWriteCard key={write.id} write={write} onOpenRequest={openRequest} />
        ))}
        <Button variant="text" label={t("common.notNow")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
