import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import {
  ACTION_APPEARANCES,
  ActionConfirmation,
  type ConfirmableAction,
} from "./ActionConfirmation";
import type { MenuItem } from "./RequestMenu";

const SERVER_ACTIONS = ["record_call", "resolve", "close", "cancel"] as const;

interface RequestActions {
  menuItems: MenuItem[];
  /** Opens `confirmation`. */
  startAction: (action: ConfirmableAction) => void;
  /** To be rendered by the caller. It disappears when its action is no longer allowed. */
  confirmation: ReactNode;
}

export function useRequestActions(request: RequestDetail): RequestActions {
  const { t } = useTranslation();
  const [startedAction, setStartedAction] = useState<ConfirmableAction | null>(null);
  const actions: ConfirmableAction[] = request.creationWrite
    ? ["discard"]
    : SERVER_ACTIONS.filter((action) => request.allowedActions.includes(action));
  if (startedAction && !actions.includes(startedAction)) setStartedAction(null);

  return {
    menuItems: actions.map((action) => ({
      ...ACTION_APPEARANCES[action],
      label: t(`support.actions.${action}.label`),
      onSelect: () => setStartedAction(action),
    })),
    startAction: setStartedAction,
    confirmation: startedAction && (
      <ActionConfirmation
        request={request}
        action={startedAction}
        onClose={() => setStartedAction(null)}
      />
    ),
  };
}
