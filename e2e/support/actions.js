// What a user does on a page. Labels are exact, and in the page's language.

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Finds text on the current screen. The screens below it in the stack stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** `values` maps field labels to text. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await getField(page, label).fill(text);
  }
}

/** Fills the open application form. `regionIds` must be on the front view. */
export async function fillApplication(
  page,
  {type = 'Preenchedor', productName = 'Hialurônico Lips', regionIds = ['lips_upper'], fields = {}} = {},
) {
  await page.getByRole('radio', {name: type}).click();
  await fillFields(page, {'Nome do produto': productName, ...fields});
  for (const id of regionIds) {
    await page.getByTestId(`region-${id}`).filter({visible: true}).click();
  }
}

export function receiveLink(page, url) {
  return page.evaluate((link) => window.services.links.receiveUrl(link), url);
}
