import { screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { addUser } from "../support/api/auth";
import { addRequest } from "../support/api/requests";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { getSession, pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import {
  addPhotos,
  DESCRIPTION,
  DESCRIPTION_LABEL,
  fillForm,
  openForm,
  openRequest,
  renderForm,
  waitForImages,
  waitForUploads,
} from "./support";

const NOTIFY_LABEL = "Tell me when there is a reply";
const PHONE_LABEL = "Number to reach you on";

async function sendAndGetBody() {
  await pressControl("Send request");
  await waitFor(() => expect(getRequests("POST /requests")).toHaveLength(1));
  return getRequests("POST /requests")[0].body;
}

describe("sending", () => {
  it("sends the theme, the trimmed description and the contact choices", async () => {
    await renderForm();
    await pressControl("Well-being", "radio");
    await typeText(DESCRIPTION_LABEL, `  ${DESCRIPTION} `);
    await pressControl(NOTIFY_LABEL, "checkbox");
    expect(await sendAndGetBody()).toEqual({
      id: expect.any(String),
      theme: "wellbeing",
      description: DESCRIPTION,
      contactChannel: "in_app",
      notifyOnReply: true,
    });
  });

  it("offers the account's number for a call", async () => {
    await renderForm(addUser({ identifier: "+237650635999" }));
    await fillForm();
    await pressControl("Phone call", "radio");
    expect(await sendAndGetBody()).toMatchObject({ contactPhone: "+237650635999" });
  });

  it("sends the number that an e-mail account typed", async () => {
    await renderForm(addUser({ identifier: "aicha@example.com" }));
    await fillForm();
    await pressControl("SMS", "radio");
    await typeText(PHONE_LABEL, "+33 6 12 34 56 78");
    expect(await sendAndGetBody()).toMatchObject({ contactPhone: "+33 6 12 34 56 78" });
  });

  it("cannot be sent from a read-only account", async () => {
    const user = addUser();
    await renderForm(user);
    user.deletionRequestedAt = new Date().toISOString();
    await getSession().queryClient.invalidateQueries();
    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled(),
    );
  });
});

describe("at the default text size", () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 360, height: 800, scale: 2, fontScale: 1 });
  });
  afterEach(() => Dimensions.get.mockRestore());

  it("shows the count and total size of the photos", async () => {
    await addPhotos(await renderForm(), "letter", "house");
    expect(screen.getByText("2 of 3 · 24 KB")).toBeOnTheScreen();
  });

  it("offers the reply notification beside Send", async () => {
    await renderForm();
    const footer = within(await screen.findByTestId("screen-footer"));
    expect(footer.getByRole("checkbox", { name: NOTIFY_LABEL })).toBeOnTheScreen();
  });

  it("keeps the notification choice while its checkbox is hidden", async () => {
    await renderForm();
    await fillForm();
    await pressControl(NOTIFY_LABEL, "checkbox");
    await pressControl("SMS", "radio");
    await pressControl("In the app", "radio");
    expect(await sendAndGetBody()).toMatchObject({ notifyOnReply: true });
  });
});

describe("validation", () => {
  it("shows every missing field at once", async () => {
    await renderForm(addUser({ identifier: "aicha@example.com" }));
    await pressControl("SMS", "radio");
    await pressControl("Send request");
    expect(await screen.findByText("Choose what your request is about.")).toBeOnTheScreen();
    expect(screen.getByText(/at least 20 characters/)).toBeOnTheScreen();
    expect(screen.getByText(/it has nine digits/)).toBeOnTheScreen();
  });

  it("counts an emoji as one character", async () => {
    await renderForm();
    await typeText(DESCRIPTION_LABEL, " Merci 🙏 ");
    expect(await screen.findByText("7 / 1000")).toBeOnTheScreen();
  });

  it("reports excess text while typing", async () => {
    await renderForm();
    await typeText(DESCRIPTION_LABEL, "a".repeat(1003));
    expect(await screen.findByText("This is too long. Remove 3 characters.")).toBeOnTheScreen();
  });
});

describe("draft", () => {
  it("survives a restart with its photos", async () => {
    const adapters = await renderForm();
    await fillForm();
    await addPhotos(adapters, "letter");
    await restartApp(adapters);
    await openForm();
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Stability" })).toBeChecked();
    await waitForImages(["letter"]);
  });

  it("is empty after the request is sent", async () => {
    const adapters = await renderForm();
    await fillForm();
    await sendAndGetBody();
    await screen.findByLabelText("Message");
    await restartApp(adapters);
    await openForm();
    expect(await screen.findByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue("");
  });

  it("loses its text and files when the user deletes it", async () => {
    const adapters = await renderForm();
    await fillForm();
    await addPhotos(adapters, "letter");
    await pressControl("Delete this draft");
    await pressControl("Yes, delete it");
    await openForm();
    expect(await screen.findByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue("");
    expect(adapters.photos.storedFiles.size).toBe(0);
  });
});

describe("at three open requests", () => {
  async function openFormAtLimit() {
    for (const state of ["submitted", "assigned", "in_progress"]) addRequest({ state });
    await renderApp({ user: addUser() });
    await pressControl(/^Support/, "tab");
    await screen.findByText("3 of 3 open");
    await pressControl("New request");
  }

  it("explains the limit before any typing", async () => {
    await openFormAtLimit();
    expect(await screen.findByText("You have 3 open requests")).toBeOnTheScreen();
    expect(screen.queryByLabelText(DESCRIPTION_LABEL)).toBeNull();
  });

  it("allows a draft that cannot be sent yet", async () => {
    await openFormAtLimit();
    await pressControl("Work on a draft for later");
    expect(await screen.findByRole("button", { name: "Send request" })).toBeDisabled();
  });

  it("reopens a draft without the explanation screen", async () => {
    await openFormAtLimit();
    await pressControl("Work on a draft for later");
    await fillForm();
    await pressControl("Close");
    await pressControl(/Continue my draft/);
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe("a phone number that the server refused", () => {
  beforeEach(async () => {
    refuseRoute("POST /requests", 422, "validation_failed", 1);
    await renderForm(addUser({ identifier: "aicha@example.com" }));
    await fillForm();
    await pressControl("SMS", "radio");
    await typeText(PHONE_LABEL, "600000000");
    await pressControl("Send request");
    await pressControl(/Edit the draft/);
  });

  it("is marked as invalid in the reopened form", async () => {
    await pressControl("Send request");
    expect(await screen.findByText(/This number was not accepted/)).toBeOnTheScreen();
  });

  it("can be corrected and sent", async () => {
    await typeText(PHONE_LABEL, "670000001");
    await pressControl("Send request");
    await waitFor(() => expect(getRequests("POST /requests")).toHaveLength(2));
    expect(getRequests("POST /requests")[1].body.contactPhone).toBe("670000001");
  });
});

describe("a refused request", () => {
  beforeEach(() => refuseRoute("POST /requests", 409, "request_limit", 1));

  async function refuseRequestThenStartAnotherDraft() {
    await renderForm();
    await fillForm();
    await sendAndGetBody();
    await pressControl("Back");
    await openForm();
    await typeText(DESCRIPTION_LABEL, "Another matter");
    await pressControl("Close");
    await openRequest();
  }

  it("can be sent again with its photos", async () => {
    const adapters = await renderForm();
    await fillForm();
    await addPhotos(adapters, "letter", "house");
    await pressControl("Send request");
    await pressControl(/Edit the draft/);
    await pressControl("Send request");
    await waitForUploads(["letter", "house"]);
  });

  it("keeps the messages that were queued behind it", async () => {
    await renderForm();
    await fillForm();
    setOnline(false);
    await pressControl("Send request");
    await typeText("Message", "It is urgent.");
    await pressControl("Send");
    await screen.findByText("It is urgent.");
    setOnline(true);
    await pressControl(/Edit the draft/);
    expect(await screen.findByDisplayValue(`${DESCRIPTION}\n\nIt is urgent.`)).toBeOnTheScreen();
  });

  it("leaves another draft intact when the user keeps it", async () => {
    await refuseRequestThenStartAnotherDraft();
    await pressControl("Open the other draft");
    expect(await screen.findByDisplayValue("Another matter")).toBeOnTheScreen();
  });

  it("replaces another draft when the user agrees", async () => {
    await refuseRequestThenStartAnotherDraft();
    await pressControl("Replace the other draft");
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });
});
