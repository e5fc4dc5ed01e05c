import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScrollScreen, StackHeader } from "../../design-system";
import { useOffer } from "../../hooks/offers/useOffers";
import type { ScreenProps, StackParamList } from "../../navigation/types";
import { OfferForm } from "./components/OfferForm";
import { convertToFormValues, EMPTY_FORM_VALUES } from "./formValues";

function StoredOfferForm({
  opportunityId,
  mode,
}: NonNullable<StackParamList["OfferForm"]>): ReactElement {
  const { t } = useTranslation();
  const query = useOffer(opportunityId);
  if (!query.data) {
    const title = t(mode === "edit" ? "offers.form.editTitle" : "offers.form.newTitle");
    return (
      <ScrollScreen header={<StackHeader backKind="close" title={title} />}>
        <QueryPlaceholder query={query} shape="pencil" />
      </ScrollScreen>
    );
  }
  return (
    <OfferForm
      initialValues={convertToFormValues(query.data)}
      editedOffer={mode === "edit" ? query.data : undefined}
    />
  );
}

export function OfferFormScreen({ route }: ScreenProps<"OfferForm">): ReactElement {
  return route.params ? (
    <StoredOfferForm {...route.params} />
  ) : (
    <OfferForm initialValues={EMPTY_FORM_VALUES} />
  );
}
