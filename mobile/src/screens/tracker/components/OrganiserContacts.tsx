import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactList } from "../../../components/opportunities/ContactList";
import { Column, SectionTitle } from "../../../design-system";
import { createOpportunityDetailQuery } from "../../../hooks/opportunities/queries";

export function OrganiserContacts({
  opportunityId,
}: {
  opportunityId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: opportunity } = useQuery(createOpportunityDetailQuery(opportunityId));
  if (!opportunity?.contactPhone && !opportunity?.contactEmail && !opportunity?.contactUrl)
    return null;
  return (
    <Column gap="md">
      <SectionTitle title={t("tracker.detail.contact")} />
      <ContactList opportunity={opportunity} />
    </Column>
  );
}
