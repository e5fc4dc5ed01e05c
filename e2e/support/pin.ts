export async function enterPin(page, pin) {
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
}

/** Hides the page, advances its clock and shows it again; the preview maps visibility to `AppState`. */
export function suspendApp(page, durationMs) {
  return page.evaluate((offsetMs) => {
    const getSystemTime = Date.now;
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
      Date.now = () => getSystemTime() + offsetMs;
    }
  }, durationMs);
}
