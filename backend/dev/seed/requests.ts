import type { AppContext } from "../../src/context.ts";
import type { UserRow } from "../../src/db/tables/users.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/calendar.ts";
import { markThreadRead } from "../../src/modules/requests/threadService.ts";
import { createProfile, createUser } from "../factories.ts";
import { createMessage, createRequest } from "../requestFactories.ts";
import type { SeedAccounts } from "./accounts.ts";
import {
  BENEFICIARY_SCENARIOS,
  ESTABLISHED_BENEFICIARY_SCENARIO,
  type RequestScenario,
} from "./requestScenarios.ts";

async function seedScenario(
  context: AppContext,
  accounts: SeedAccounts,
  owner: UserRow,
  scenario: RequestScenario,
): Promise<void> {
  const getTime = ({ ageHours }: { ageHours: number }): Date =>
    addMilliseconds(context.clock.now(), -ageHours * HOUR_MS);
  const advisor = scenario.advisor && accounts[scenario.advisor];
  const messages = scenario.messages ?? [];
  const lastMessage = messages.at(-1);
  const updatedAt = getTime(lastMessage ?? scenario);
  const isReplyDue =
    scenario.request.state === "in_progress" && lastMessage?.kind === "beneficiary";

  const request = await createRequest(context, owner, {
    ...scenario.request,
    advisorId: advisor?.id ?? null,
    createdAt: getTime(scenario),
    updatedAt,
    ...(isReplyDue && { waitingSince: updatedAt }),
  });
  if (!advisor) return;

  for (const message of messages) {
    const author = message.kind === "beneficiary" ? owner : advisor;
    const { id } = await createMessage(context, request, author, {
      body: message.body,
      internal: message.kind === "note",
      createdAt: getTime(message),
    });
    const isUnread = isReplyDue && message === lastMessage;
    if (!isUnread) await markThreadRead(context, advisor, request.id, id);
  }
}

export async function seedRequests(context: AppContext, accounts: SeedAccounts): Promise<void> {
  await seedScenario(
    context,
    accounts,
    accounts.establishedBeneficiary,
    ESTABLISHED_BENEFICIARY_SCENARIO,
  );
  for (const scenario of BENEFICIARY_SCENARIOS) {
    const owner = await createUser(context, { language: scenario.language });
    await createProfile(context, owner, scenario.profile);
    await seedScenario(context, accounts, owner, scenario);
  }
}
