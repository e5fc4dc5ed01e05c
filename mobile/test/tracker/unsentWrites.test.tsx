import { screen } from "@testing-library/react-native";
import { buildWrite } from "../offline/queueSupport";
import { addUser } from "../support/api/auth";
import { addRequest } from "../support/api/requests";
import { getSession, pressControl, renderApp } from "../support/renderApp";

it("opens the request of a refused message", async () => {
  const request = addRequest({ description: "I am looking for a room in Douala." });
  await renderApp({ user: addUser() });
  await getSession().queue.enqueueWrite(
    buildWrite("reply", {
      type: "request.sendMessage",
      payload: { id: "message-id", requestId: request.id, body: "Thank you." },
      status: "refused",
      errorCode: "request_limit",
    }),
  );
  await pressControl(/See why/);
  await pressControl("Open the request");
  expect(await screen.findByText("I am looking for a room in Douala.")).toBeOnTheScreen();
});
