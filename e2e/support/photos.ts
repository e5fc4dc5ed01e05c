/** Clicks `sourceButton` and gives the file chooser that it opens one file for each of `contents`. */
export async function chooseImages(sourceButton, contents, mimeType = "image/jpeg") {
  const [fileChooser] = await Promise.all([
    sourceButton.page().waitForEvent("filechooser"),
    sourceButton.click(),
  ]);
  await fileChooser.setFiles(
    contents.map((buffer, index) => ({ name: `image-${index}`, mimeType, buffer })),
  );
}

/** Granting an empty list denies every permission. */
export function denyCamera(page) {
  return page.context().grantPermissions([]);
}
