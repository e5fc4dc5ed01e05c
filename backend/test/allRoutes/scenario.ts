import { createOpportunity, createProfile, createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { createAnonymousClient, createClient } from "../support/testServer.ts";

/** A beneficiary (`owner`) with a request in progress, and every other kind of caller. */
export async function createScenario({ context }) {
  const roles = ["beneficiary", "beneficiary", "advisor", "advisor", "coordinator"];
  const [owner, otherBeneficiary, assignedAdvisor, otherAdvisor, coordinator] = await Promise.all(
    roles.map((role) => createUser(context, { role })),
  );
  const [request, opportunity] = await Promise.all([
    createRequest(context, owner, { advisorId: assignedAdvisor.id, state: "in_progress" }),
    createOpportunity(context),
    createProfile(context, owner),
    createProfile(context, otherBeneficiary),
  ]);
  return {
    context,
    request,
    opportunity,
    owner,
    otherBeneficiary,
    assignedAdvisor,
    otherAdvisor,
    coordinator,
  };
}

/** `route` is a method and an OpenAPI path. An undefined `user` calls anonymously. */
export async function callRoute(server, route, user, { params, query, body, photo }) {
  const [method, pathTemplate] = route.split(" ");
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const client = user ? await createClient(server, user) : createAnonymousClient(server);
  const request = client[method.toLowerCase()](path).query(query ?? {});
  return photo ? request.attach("photo", photo, "photo.jpg") : request.send(body);
}
