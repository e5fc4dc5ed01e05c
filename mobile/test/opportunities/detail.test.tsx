import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { addOpportunity, buildMatch } from "../support/api/opportunities";
import { getProfile, setProfile } from "../support/api/profile";
import { getRequests, overrideRoute, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { getSession, pressControl, renderApp, restartApp } from "../support/renderApp";

const CARD_NAME = /^Welder and delivery driver,/;
const DESCRIPTION = "Make gates, then deliver them.";

async function openDetail(user = addUser()) {
  await renderApp({ user });
  await pressControl(CARD_NAME);
}

/** Returns the function that releases the responses of `route`. */
function holdResponses(route) {
  let releaseResponses;
  const responsesReleased = new Promise((resolve) => (releaseResponses = resolve));
  overrideRoute(route, (runHandler) => responsesReleased.then(runHandler));
  return releaseResponses;
}

function addJobWithMissingSkill(trainings = []) {
  return addOpportunity({
    skills: ["welding", "masonry"],
    match: buildMatch({ score: 70, sharedSkillCount: 1 }),
    missingSkills: [{ skill: "masonry", trainings }],
  });
}

describe("opportunity detail", () => {
  it("explains the score factor by factor", async () => {
    addOpportunity({ match: buildMatch(), skills: ["welding", "driving"], sectors: ["trade"] });

    await openDetail();

    for (const label of [
      "You are looking for a job, 30 out of 30 points",
      "It is in your region, 25 out of 25 points",
      "Skills: Welding, Driving, 30 out of 30 points",
      "A new sector for you, 0 out of 10 points",
      "No education level is asked for, 0 out of 5 points",
    ])
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it("says how many of the skills earned partial points", async () => {
    addJobWithMissingSkill();

    await openDetail();

    expect(await screen.findByText("1 of 2 skills: Welding")).toBeOnTheScreen();
  });

  it("stays open when the map is requested offline", async () => {
    addOpportunity();
    await openDetail();
    await screen.findByText(DESCRIPTION);
    setOnline(false);

    await pressControl("Show on the map");

    await screen.findByText("Map unavailable offline");
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });

  it("has no map button in a build without a map key", async () => {
    addOpportunity();
    const adapters = createFakeAdapters();
    adapters.map.isSupported.mockReturnValue(false);
    await renderApp({ user: addUser(), adapters });

    await pressControl(CARD_NAME);

    await screen.findByText(DESCRIPTION);
    expect(screen.queryByRole("button", { name: "Show on the map" })).toBeNull();
  });

  it("shows the cached card's title and score before the detail arrives", async () => {
    addOpportunity({ match: buildMatch() });
    const releaseResponses = holdResponses("GET /opportunities/:id");

    await openDetail();

    expect(await screen.findByText("A strong match")).toBeOnTheScreen();
    expect(screen.queryByText(DESCRIPTION)).toBeNull();
    releaseResponses();
    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  it("falls back to French for an empty English field, and says so", async () => {
    addOpportunity({ requirementsFr: "Permis B.", requirementsEn: "" });

    await openDetail();

    expect(await screen.findByText("Permis B.")).toBeOnTheScreen();
    expect(screen.getByText("Available in French only")).toBeOnTheScreen();
  });

  it("warns never to pay to apply", async () => {
    addOpportunity();

    await openDetail();

    expect(await screen.findByText(/^Never pay to apply/)).toBeOnTheScreen();
  });

  it.each([
    [/^Call/, { contactPhone: "+237670000099" }, "tel:+237670000099"],
    [
      /^Send an e-mail/,
      { contactEmail: "jobs@wouri.example" },
      "mailto:jobs@wouri.example?subject=Application%3A%20Welder%20and%20delivery%20driver",
    ],
    [/^Open the website/, { contactUrl: "https://wouri.example" }, "https://wouri.example"],
  ])("opens the contact %s", async (name, contact, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    addOpportunity(contact);
    await openDetail();

    await pressControl(name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("says so when no app can open a contact", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity found."));
    addOpportunity({ contactEmail: "jobs@wouri.example" });
    await openDetail();

    await pressControl(/^Send an e-mail/);

    expect(
      await screen.findByText("No app on this phone can open jobs@wouri.example."),
    ).toBeOnTheScreen();
  });

  it("shares the advert as text, without the score", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    addOpportunity({ match: buildMatch(), deadline: "2099-02-28", contactPhone: "+237670000099" });
    await openDetail();

    await pressControl("Share");

    expect(share.mock.lastCall[0].message.split("\n\n")).toEqual([
      "Welder and delivery driver\nJob · Ateliers du Wouri\nDouala, Littoral\nDeadline: 28 February 2099",
      DESCRIPTION,
      "Hand in your file at the workshop.\n+237670000099",
      expect.stringMatching(/^Never pay to apply/),
    ]);
  });

  it("leads from an opportunity that has closed to a Home without it", async () => {
    const opportunity = addOpportunity();
    await renderApp({ user: addUser() });
    await screen.findByRole("button", { name: CARD_NAME });
    opportunity.status = "closed";
    refuseRoute("GET /opportunities/:id", 404, "not_found");
    await pressControl(CARD_NAME);

    await pressControl("See the others");

    expect(await screen.findByText("No opportunities yet")).toBeOnTheScreen();
  });

  it("opens a never-viewed recommendation after an offline restart", async () => {
    const { id } = addOpportunity();
    const adapters = await renderApp({ user: addUser() });
    await waitFor(async () =>
      expect(await getSession().storage.listEntryNames("")).toContainEqual(
        expect.stringContaining(id),
      ),
    );
    setOnline(false);
    await restartApp(adapters);

    await pressControl(CARD_NAME);

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe("missing skills", () => {
  it("opens a training on top of the job", async () => {
    addJobWithMissingSkill([addOpportunity({ type: "training", titleEn: "Masonry course" })]);
    await openDetail();

    await pressControl(/^Masonry course, Training · Douala/);
    await screen.findByText("About this training");
    await pressControl("Back");

    expect(await screen.findByText("About this job")).toBeOnTheScreen();
  });

  it("adds the skill to the profile", async () => {
    const user = addUser();
    addJobWithMissingSkill();
    await openDetail(user);

    await pressControl("I have this skill");

    await waitFor(() => expect(getProfile(user).skills).toEqual(["welding", "driving", "masonry"]));
  });

  it("removes the added skill on undo", async () => {
    const user = addUser();
    addJobWithMissingSkill();
    await openDetail(user);
    await pressControl("I have this skill");

    await pressControl("Undo");

    await waitFor(() => expect(getRequests("PATCH /me/profile")[1]?.status).toBe(200));
    expect(getProfile(user).skills).toEqual(["welding", "driving"]);
  });

  it("shows a skill added offline as pending", async () => {
    addJobWithMissingSkill();
    await openDetail();
    await screen.findByText(DESCRIPTION);
    setOnline(false);

    await pressControl("I have this skill");

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });

  it("says on Home that the matches are updating until the change is confirmed", async () => {
    addJobWithMissingSkill();
    const releaseResponses = holdResponses("PATCH /me/profile");
    await openDetail();
    await pressControl("I have this skill");

    await pressControl("Back");

    await screen.findByText("Updating your matches…");
    releaseResponses();
    await waitFor(() => expect(screen.queryByText("Updating your matches…")).not.toBeOnTheScreen());
  });

  it("keeps the updating notice until the new list arrives", async () => {
    addJobWithMissingSkill();
    await openDetail();
    holdResponses("GET /me/recommendations");
    await pressControl("I have this skill");
    await screen.findByText(/is now in your profile/);
    await waitForEmptyQueue();

    await pressControl("Back");

    expect(await screen.findByText("Updating your matches…")).toBeOnTheScreen();
  });

  it("refuses a 16th skill with an explanation", async () => {
    const user = addUser();
    setProfile(user, { skills: Array.from({ length: 15 }, (_, index) => `skill ${index}`) });
    addJobWithMissingSkill();
    await openDetail(user);

    await pressControl("I have this skill");

    expect(await screen.findByText(/already has 15 skills/)).toBeOnTheScreen();
    expect(getRequests("PATCH /me/profile")).toEqual([]);
  });

  it("disables the action on a read-only account", async () => {
    addJobWithMissingSkill();

    await openDetail(addUser({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" }));

    expect(await screen.findByRole("button", { name: "I have this skill" })).toBeDisabled();
  });
});
