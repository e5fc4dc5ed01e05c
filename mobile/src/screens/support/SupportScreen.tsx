import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QuestionnaireList } from "../../components/questionnaires/QuestionnaireList";
import { StatusNotices } from "../../components/StatusNotices";
import { Button, Column, Row, ScrollScreen, Text } from "../../design-system";
import { questionnaireResultsQuery } from "../../hooks/questionnaires/queries";
import { ownRequestsQuery } from "../../hooks/requests/queries";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import type { TabScreenProps } from "../../navigation/types";
import { EmergencyNumbers } from "./components/EmergencyNumbers";
import { OwnRequestList } from "./components/OwnRequestList";

export function SupportScreen({ navigation }: TabScreenProps<"Support">): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const requestsQuery = useQuery(ownRequestsQuery);
  const resultsQuery = useQuery(questionnaireResultsQuery);

  return (
    <ScrollScreen
      header={<StatusNotices updatedAt={requestsQuery.dataUpdatedAt} />}
      onRefresh={() => Promise.all([requestsQuery.refetch(), resultsQuery.refetch()])}
    >
      {/* Unlike in TabHeader, the button wraps below the title when both do not fit. */}
      <Row gap="sm" wrap>
        <Column style={styles.title}>
          <Text variant="display" role="heading">
            {t("common.tabs.Support")}
          </Text>
          <Text variant="caption" tone="secondary">
            {t("support.subtitle")}
          </Text>
        </Column>
        <View style={styles.action}>
          <Button
            isCompact
            icon="add"
            label={t("support.newRequest")}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate("NewRequest")}
          />
        </View>
      </Row>
      <EmergencyNumbers />
      <OwnRequestList />
      <QuestionnaireList />
    </ScrollScreen>
  );
}

// On a shared line the title takes the free width; on its own line the button does.
const styles = StyleSheet.create({ title: { flexGrow: 100 }, action: { flexGrow: 1 } });
