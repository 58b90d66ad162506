import { expect, test } from '../support/app-fixture';

test.use({ viewport: { width: 1280, height: 900 } });

const getPhone = (page) => page.getByTitle('Firsthand').contentFrame();
const getPhoneButton = (page, name) => getPhone(page).getByRole('button', { name, exact: true });

function tapPanelOption(page, groupName, optionName) {
  return page
    .getByRole('group', { name: groupName, exact: true })
    .getByText(optionName, { exact: true })
    .tap();
}

test('a wide window shows the app at phone size beside the panel', async ({ app, page }) => {
  await app.openPath('/', { seed: 'empty' });

  await expect(getPhoneButton(page, 'Set the outcome')).toBeInViewport();
  await expect(app.getControl('heading', 'Dev panel')).toBeInViewport();
  expect(await page.getByTitle('Firsthand').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('the panel replaces the journal', async ({ app, page }) => {
  await app.openPath('/');
  await expect(getPhoneButton(page, 'Continue')).toBeVisible();

  await tapPanelOption(page, 'Replace the journal', 'Sample');
  await expect(getPhoneButton(page, /^Values.*Craft/)).toBeVisible();
  await tapPanelOption(page, 'Replace the journal', 'Empty');
  await expect(getPhoneButton(page, /^Values.*Name your first/)).toBeVisible();
  await tapPanelOption(page, 'Replace the journal', 'Fresh install');
  await expect(getPhoneButton(page, 'Continue')).toBeVisible();
});

test('the tier unlocks and locks the open screen', async ({ app, page }) => {
  await app.openPath('/values/reputation', { seed: 'sample' });
  const lockedCard = getPhoneButton(page, /earlier days/);
  await expect(lockedCard).toBeVisible();

  await tapPanelOption(page, 'Tier', 'Lifetime');
  await expect(getPhone(page).getByText('Write the award statement').first()).toBeVisible();
  await tapPanelOption(page, 'Tier', 'Free');
  await expect(lockedCard).toBeVisible();
});

test.describe('with failing writes', () => {
  const getOutcomeField = (page) =>
    getPhone(page).getByRole('textbox', { name: 'What will you finish today?' });

  test.beforeEach(async ({ app, page }) => {
    await app.openPath('/morning', { seed: 'empty' });
    await expect(getOutcomeField(page)).toBeVisible();
    await tapPanelOption(page, 'Database writes', 'Fail');
    await getOutcomeField(page).fill('Send the drawings');
    await getPhoneButton(page, 'Save').tap();
    await expect(getPhone(page).getByText("Couldn't save — try again")).toBeVisible();
  });

  test('a save succeeds once the setting is turned off', async ({ page }) => {
    await tapPanelOption(page, 'Database writes', 'Succeed');
    await getPhoneButton(page, 'Save').tap();

    await expect(getPhoneButton(page, 'Morning: Send the drawings')).toBeVisible();
  });

  test('an unwritten draft does not reach a replaced journal', async ({ page }) => {
    await tapPanelOption(page, 'Database writes', 'Succeed');
    await tapPanelOption(page, 'Replace the journal', 'Sample');

    await expect(getPhone(page).getByRole('radio', { name: 'Craft' })).toBeVisible();
    await expect(getOutcomeField(page)).toHaveValue('');
  });
});
