import { act, screen } from "@testing-library/react-native";
import { BackHandler, Linking } from "react-native";
import { ENUM_VALUES, LIMITS } from "../../src/api/constants";
import { en } from "../../src/i18n/en";
import { fr } from "../../src/i18n/fr";
import { openSupportTab, renderSupportTab } from "../requests/scenario";
import { addQuestionnaireResult, questionnairesState } from "../support/api/questionnaires";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { pressControl, restartApp } from "../support/renderApp";

const SUBMIT_ROUTE = "POST /me/questionnaire-results";

async function openWellbeing() {
  const adapters = await renderSupportTab();
  await pressControl(/^Well-being, /);
  return adapters;
}

async function startQuestionnaire() {
  const adapters = await openWellbeing();
  await pressControl(/^I agree/, "checkbox");
  await pressControl("Start");
  return adapters;
}

async function answerItems(answerLabels) {
  for (const label of answerLabels) {
    await pressControl(label, "radio");
    await pressControl(/^(Next|See my result)$/);
  }
}

describe("items", () => {
  it.each(ENUM_VALUES.Theme)("has ten distinct %s items in each language", (kind) => {
    for (const { questionnaires } of [en, fr])
      expect(new Set(questionnaires.kinds[kind].items).size).toBe(LIMITS.questionnaireItemCount);
  });
});

describe("answering", () => {
  it("does not start without consent", async () => {
    await openWellbeing();
    await pressControl("Start");
    expect(await screen.findByText("We need your agreement to continue.")).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
  });

  it("does not advance without an answer", async () => {
    await startQuestionnaire();
    expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
  });

  it("shows the previous answer after Back", async () => {
    await startQuestionnaire();
    await answerItems(["Often"]);
    await pressControl("Back");
    expect(await screen.findByRole("radio", { name: "Often" })).toBeChecked();
  });

  it("shows the previous item on the hardware back button", async () => {
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    await startQuestionnaire();
    await answerItems(["Often"]);
    // As on Android: the latest listener first, until one handles the press.
    act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
    expect(await screen.findByLabelText("Step 1 of 10")).toBeOnTheScreen();
  });

  it("keeps the answers when it is closed", async () => {
    await startQuestionnaire();
    await answerItems(["Often"]);
    await pressControl("Close");
    expect(await screen.findByText("Continue at question 2")).toBeOnTheScreen();
  });

  it("resumes at the same item after a restart", async () => {
    const adapters = await startQuestionnaire();
    await answerItems(["Often", "Never"]);
    await restartApp(adapters);
    await openSupportTab();
    await pressControl("Well-being, Continue at question 3");
    expect(await screen.findByLabelText("Step 3 of 10")).toBeOnTheScreen();
  });

  it("erases unfinished answers on request", async () => {
    await startQuestionnaire();
    await answerItems(["Often"]);
    await pressControl("Erase my answers");
    await pressControl("Erase");
    await pressControl("Close");
    expect(
      await screen.findByRole("button", { name: "Well-being, Not taken yet" }),
    ).toBeOnTheScreen();
  });

  it("submits the answers in order, with the consent", async () => {
    const scale = ["Never", "Rarely", "Sometimes", "Often", "Always"];
    await startQuestionnaire();
    await answerItems([...scale, ...scale]);
    await screen.findByText("This is not a medical diagnosis.");
    expect(getRequests(SUBMIT_ROUTE)).toMatchObject([
      {
        body: {
          kind: "wellbeing",
          answers: [1, 2, 3, 4, 5, 1, 2, 3, 4, 5],
          healthDataConsent: true,
        },
      },
    ]);
  });

  it("shows an offline result as pending until the server scores it", async () => {
    questionnairesState.nextScoring = { score: 75, band: "high" };
    await startQuestionnaire();
    setOnline(false);
    await answerItems(Array(10).fill("Often"));
    expect(await screen.findByRole("heading", { name: "Result pending" })).toBeOnTheScreen();
    setOnline(true);
    expect(await screen.findByLabelText("Score: 75 out of 100")).toBeOnTheScreen();
  });

  it("says when the server refuses the answers", async () => {
    refuseRoute(SUBMIT_ROUTE, 409, "retake_cooldown");
    await startQuestionnaire();
    await answerItems(Array(10).fill("Often"));
    expect(await screen.findByRole("heading", { name: "Answers not accepted" })).toBeOnTheScreen();
  });

  it("shows the result from another phone once refused answers are erased", async () => {
    refuseRoute(SUBMIT_ROUTE, 409, "retake_cooldown");
    await startQuestionnaire();
    addQuestionnaireResult({ score: 55 });
    await answerItems(Array(10).fill("Often"));
    await screen.findByRole("heading", { name: "Answers not accepted" });
    await pressControl("Erase my answers");
    expect(await screen.findByLabelText("Score: 55 out of 100")).toBeOnTheScreen();
  });
});

describe("result", () => {
  it("is listed with its date, its band and the next retake", async () => {
    addQuestionnaireResult({ nextRetakeDate: "2999-01-17" });
    await renderSupportTab();
    const name = /^Well-being, \d Dec 2025 · again on 17 Jan 2999, Medium$/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("offers no retake during the cooldown", async () => {
    addQuestionnaireResult({ nextRetakeDate: "2999-01-17" });
    await openWellbeing();
    expect(await screen.findByText("You can take it again on 17 January 2999.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Take it again" })).not.toBeOnTheScreen();
  });

  it("asks for consent again before a retake", async () => {
    addQuestionnaireResult();
    await openWellbeing();
    await pressControl("Take it again");
    expect(await screen.findByRole("checkbox")).not.toBeChecked();
  });

  it("shows the trend oldest first", async () => {
    addQuestionnaireResult({ score: 55 });
    addQuestionnaireResult({ score: 45, takenAt: "2025-12-20T12:00:00.000Z" });
    await openWellbeing();
    expect(await screen.findByLabelText(/^\d Dec: 55, \d\d Dec: 45$/)).toBeOnTheScreen();
  });

  it("dials the helpline that the server suggests", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    addQuestionnaireResult({ band: "low", suggestsHelpline: true });
    await openWellbeing();
    await pressControl(/Call the helpline on 1511/);
    expect(openUrl).toHaveBeenLastCalledWith("tel:1511");
  });

  it("makes no suggestion for a medium band", async () => {
    addQuestionnaireResult();
    await openWellbeing();
    await screen.findByText("Some days are better than others");
    expect(screen.queryByText(/helpline|An advisor can listen/)).not.toBeOnTheScreen();
  });

  it("pre-fills the theme of a support request", async () => {
    addQuestionnaireResult();
    await openWellbeing();
    await pressControl("Request support");
    expect(await screen.findByRole("radio", { name: /^Well-being/ })).toBeChecked();
  });
});
