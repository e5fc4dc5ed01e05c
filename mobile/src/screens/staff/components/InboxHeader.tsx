import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../../api/constants";
import type { Schemas } from "../../../api/types";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { ThemeBadge } from "../../../components/requests/RequestBadges";
import {
  ChipFilter,
  IconButton,
  IconLabel,
  OptionSheet,
  Row,
  spacing,
  TabHeader,
  Touchable,
} from "../../../design-system";
import { useRequestCounts, type InboxFilters } from "../../../hooks/staff/useRequestLists";

interface InboxHeaderProps {
  isCoordinator: boolean;
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function InboxHeader({ isCoordinator, filters, onChange }: InboxHeaderProps): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useRequestCounts().data?.waitingCount;
  const { data: filteredCounts } = useRequestCounts(filters.theme);
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);
  // An advisor can read no request in state `submitted`.
  const stateFilters = ENUM_VALUES.RequestStateFilter.filter(
    (state) => isCoordinator || state !== "submitted",
  );
  const subtitleKey = isCoordinator ? "staff.inbox.teamWaiting" : "staff.inbox.ownWaiting";

  function getStateLabel(state: Schemas["RequestStateFilter"]): string {
    const countsByState: Partial<Record<typeof state, number>> = filteredCounts?.byState ?? {};
    const name = t(`staff.inbox.stateFilter.${state}`);
    return countsByState[state] ? `${name} ${countsByState[state]}` : name;
  }

  return (
    <>
      <TabHeader
        title={t("common.tabs.Inbox")}
        subtitle={
          waitingCount === undefined
            ? t("staff.inbox.order")
            : t(subtitleKey, { count: waitingCount })
        }
        trailing={
          <IconButton
            icon="options-outline"
            tone={filters.theme && "accent"}
            label={t("staff.inbox.filterByTheme")}
            onPress={() => setIsThemeSheetOpen(true)}
          />
        }
      />
      <ChipFilter
        label={t("staff.inbox.filterByState")}
        options={stateFilters.map((state) => ({ value: state, label: getStateLabel(state) }))}
        value={filters.state}
        onChange={(state) => onChange({ ...filters, state })}
      />
      {filters.theme && (
        <Touchable
          label={`${t("staff.inbox.clearTheme")}, ${t(`enums.theme.${filters.theme}`)}`}
          hitSlop={spacing.md}
          onPress={() => onChange({ state: filters.state })}
        >
          <Row gap="sm" justify="space-between" wrap>
            <ThemeBadge theme={filters.theme} />
            <IconLabel icon="close" label={t("staff.inbox.clearTheme")} />
          </Row>
        </Touchable>
      )}
      <OptionSheet<Schemas["Theme"] | null>
        isVisible={isThemeSheetOpen}
        title={t("staff.inbox.filterByTheme")}
        options={[
          { value: null, label: t("staff.allThemes"), icon: "apps" },
          ...ENUM_VALUES.Theme.map((theme) => ({
            value: theme,
            label: t(`enums.theme.${theme}`),
            icon: THEME_APPEARANCES[theme].icon,
          })),
        ]}
        value={filters.theme ?? null}
        onSelect={(theme) => onChange({ ...filters, theme: theme ?? undefined })}
        onClose={() => setIsThemeSheetOpen(false)}
      />
    </>
  );
}
