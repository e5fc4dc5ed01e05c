import { screen } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute, setOnline } from "../support/api/server";
import { addApplication } from "../support/api/tracker";
import { pressControl, renderApp } from "../support/renderApp";
import {
  advanceCalendarDays,
  backgroundAndResumeApp,
  getRelativeDate,
  openTracker,
  pressCard,
  startClockAtNoon,
} from "./trackerSupport";

beforeEach(startClockAtNoon);

/** The cards are titled "Job 0", "Job 1" and so on, in the order of `applications`. */
async function renderList(applications) {
  const user = addUser();
  applications.forEach((fields, index) =>
    addApplication(user, addOpportunity({ titleEn: `Job ${index}` }), fields),
  );
  await renderApp({ user });
  await openTracker();
}

async function listTitles() {
  return (await screen.findAllByText(/^Job \d+$/)).map(({ props }) => props.children);
}

describe("my applications", () => {
  it("links to Home when empty", async () => {
    await renderList([]);
    await pressControl("See my matches");
    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  });

  it("filters by the pressed count", async () => {
    await renderList([{ status: "applied" }, { status: "rejected" }, { status: "withdrawn" }]);
    await pressControl("Ended: 2", "checkbox");
    expect((await listTitles()).sort()).toEqual(["Job 1", "Job 2"]);
  });

  it("offers to clear a filter that has no result", async () => {
    await renderList([{ status: "applied" }]);
    await pressControl("Accepted: 0", "checkbox");
    await pressControl("Show all applications");
    expect(await listTitles()).toEqual(["Job 0"]);
  });

  it("shows the empty state when the only application of a filter is removed", async () => {
    await renderList([{ status: "applied" }]);
    await pressControl("Applied: 1", "checkbox");
    await pressCard("Job 0");
    await pressControl("Remove this application");
    await pressControl("Remove");
    expect(await screen.findByText("No applications yet")).toBeOnTheScreen();
  });

  it("puts the next interview on top", async () => {
    const buildInterview = (dayOffset) => ({
      status: "interview",
      interviewAt: getRelativeDate(dayOffset),
      createdAt: getRelativeDate(-9),
    });
    await renderList([
      { status: "applied" },
      buildInterview(-2),
      buildInterview(6),
      buildInterview(3),
    ]);
    expect(await listTitles()).toEqual(["Job 3", "Job 2", "Job 0", "Job 1"]);
  });

  it("puts an acceptance above a later rejection", async () => {
    await renderList([
      { status: "rejected" },
      { status: "accepted", createdAt: getRelativeDate(-5) },
    ]);
    expect(await listTitles()).toEqual(["Job 1", "Job 0"]);
  });

  it("updates the interview's day when the app resumes the next morning", async () => {
    await renderList([{ status: "interview", interviewAt: getRelativeDate(1) }]);
    await screen.findByText("Interview tomorrow, 09:30");
    advanceCalendarDays(1);
    backgroundAndResumeApp();
    expect(await screen.findByText("Interview today, 09:30")).toBeOnTheScreen();
  });

  it("asks for news from the fourteenth day at applied", async () => {
    await renderList([
      { createdAt: getRelativeDate(-13) },
      { createdAt: getRelativeDate(-14) },
      { createdAt: getRelativeDate(-20), status: "accepted" },
    ]);
    expect(await screen.findByText(/Any news/)).toHaveTextContent("14 days ago. Any news?");
  });

  it("asks how a past interview went", async () => {
    await renderList([{ status: "interview", interviewAt: getRelativeDate(-2) }]);
    expect(await screen.findByText("How did the interview go?")).toBeOnTheScreen();
  });

  it("mounts only the visible part of 500 applications", async () => {
    await renderList(Array(500).fill({}));
    await screen.findByRole("checkbox", { name: "Applied: 500" });
    expect((await listTitles()).length).toBeLessThan(30);
  });

  it("shows an error, not the empty state, when the list does not load", async () => {
    refuseRoute("GET /me/applications", 500, "internal_error");
    await renderList([]);
    expect(await screen.findByText("This did not load")).toBeOnTheScreen();
    expect(screen.queryByText("No applications yet")).not.toBeOnTheScreen();
  });

  it("gives the time of the data when offline", async () => {
    await renderList([{}]);
    await listTitles();
    setOnline(false);
    expect(await screen.findByText(/You are offline\. Last updated/)).toBeOnTheScreen();
  });
});
