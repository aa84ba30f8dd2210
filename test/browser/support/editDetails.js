/** Changes every details file on its way to the app, to reach states that the sample catalogue does not have. */
export function editDetails(page, edit) {
  return page.route('**/files/*.json', async (route) => {
    const details = await (await route.fetch()).json();
    edit(details);
    await route.fulfill({ json: details });
  });
}
