export function getButton(page, name) {
  return page.getByRole("button", { name });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}
