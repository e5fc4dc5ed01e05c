import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScrollScreen, StackHeader } from "../../design-system";
import { useOffer } from "../../hooks/offers/useOffers";
import type { ScreenProps, StackParamList } from "../../navigation/types";
import { OfferForm } from "./components/OfferForm";
import { OfferFormSkeleton } from "./components/OfferFormSkeleton";
import { convertToFormValues, EMPTY_FORM_VALUES, type OfferFormValues } from "./formValues";
import { useRestoredOffer } from "./unsavedOffers";

type StoredOfferParams = NonNullable<StackParamList["OfferForm"]>;

function NewOfferForm({ values }: { values: OfferFormValues }): ReactElement {
  const [id] = useState(() => randomUUID());
  return <OfferForm initialOffer={{ id, status: "draft", version: null, values }} />;
}

function DownloadedOfferForm({ opportunityId, mode }: StoredOfferParams): ReactElement {
  const { t } = useTranslation();
  const query = useOffer(opportunityId);
  if (!query.data) {
    const title = t(mode === "edit" ? "offers.form.editTitle" : "offers.form.newTitle");
    return (
      <ScrollScreen header={<StackHeader backKind="close" title={title} />}>
        <QueryPlaceholder query={query} shape="pencil" skeleton={<OfferFormSkeleton />} />
      </ScrollScreen>
    );
  }
  const { id, status, version } = query.data;
  const values = convertToFormValues(query.data);
  return mode === "edit" ? (
    <OfferForm initialOffer={{ id, status, version, values }} />
  ) : (
    <NewOfferForm values={values} />
  );
}

function StoredOfferForm(params: StoredOfferParams): ReactElement {
  const restoredOffer = useRestoredOffer(params.opportunityId);
  return restoredOffer && params.mode === "edit" ? (
    <OfferForm isRestored initialOffer={restoredOffer} />
  ) : (
    <DownloadedOfferForm {...params} />
  );
}

export function OfferFormScreen({ route }: ScreenProps<"OfferForm">): ReactElement {
  return route.params ? (
    <StoredOfferForm {...route.params} />
  ) : (
    <NewOfferForm values={EMPTY_FORM_VALUES} />
  );
}
