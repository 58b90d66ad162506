/** From Today on the sample journal, saves yesterday's unfinished outcome as today's. */
export async function saveSuggestedMorning(app) {
  await app.tapButton(/^Morning/);
  await app.tapButton(/^Unfinished yesterday/);
  await app.tapButton('Save');
}

export function tapChoice(app, question, name) {
  return app.getControl('radiogroup', question).getByRole('radio', { name, exact: true }).tap();
}
