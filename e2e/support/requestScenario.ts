import { createProfile, createUser } from "../../backend/dev/factories.ts";
import { createRequest } from "../../backend/dev/requestFactories.ts";

export async function createBeneficiary({ context }, profileOverrides = {}, userOverrides = {}) {
  const beneficiary = await createUser(context, userOverrides);
  await createProfile(context, beneficiary, profileOverrides);
  return beneficiary;
}

/** Creates a stability request from Aïcha Ngono, assigned to Paul Etoundi. */
export async function createAssignedRequest(server, requestOverrides = {}, profileOverrides = {}) {
  const beneficiary = await createBeneficiary(server, profileOverrides);
  const advisor = await createUser(server.context, { role: "advisor" });
  const request = await createRequest(server.context, beneficiary, {
    advisorId: advisor.id,
    ...requestOverrides,
  });
  return { beneficiary, advisor, request };
}
