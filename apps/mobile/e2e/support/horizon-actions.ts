export async function submitHorizonForm({ app, page }, birthDate, lifespanText) {
  const birthDateButton = app.getControl('button', /^Birth date/);
  await birthDateButton.tap();
  await page.getByLabel('Birth date picker').fill(birthDate);
  await birthDateButton.tap();
  await app.fillField('Lifespan to plan for', lifespanText);
  await app.tapButton('Show my horizon');
}
