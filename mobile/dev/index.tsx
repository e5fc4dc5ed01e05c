import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { enableScreens } from "react-native-screens";
import { App } from "../src/App";
import { previewAdapters } from "./adapters";

/** Under Metro the API is on its own port; an exported preview is served by the API. */
const apiUrl = __DEV__ ? `http://${location.hostname}:3000` : location.origin;

// Hides inactive tabs from the page, as on a phone.
enableScreens();
// As on a phone, a multiline input grows with its text, and a covered screen takes no focus.
document.head.insertAdjacentHTML(
  "beforeend",
  `<style>
    textarea { field-sizing: content; }
    [aria-hidden="true"]:has([tabindex]) { visibility: hidden !important; }
  </style>`,
);

function Preview(): ReactElement {
  return <App adapters={previewAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(Preview);
