export function refuseRoute(page, url, status, code) {
  return page.route(url, (route) => route.fulfill({ status, json: { code } }));
}

/** Keeps the requests to `url` pending. The returned function fails them, and all later ones. */
export async function deferRefusal(page, url, status = 503, code = "service_unavailable") {
  let sendRefusal;
  const refusalSignal = new Promise((resolve) => (sendRefusal = resolve));
  await page.route(url, async (route) => {
    await refusalSignal;
    await route.fulfill({ status, json: { code } });
  });
  return sendRefusal;
}
