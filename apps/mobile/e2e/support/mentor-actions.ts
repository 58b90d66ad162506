import { saveSuggestedMorning } from './check-in-actions';
import { TEST_SERVER_PORT } from './test-ports';

/** Turns the mentor on and saves an evening, ending on its summary. */
export async function openSummaryWithMentor(app) {
  await app.openPath('/profile', { seed: 'sample', tier: 'plus', now: '2027-01-12T21:00:00Z' });
  await app.getControl('switch', /^Mentor/).tap();
  if (!process.env.PREVIEW_URL) await app.changeDevSettings({ serverPort: TEST_SERVER_PORT });
  await app.tapTab('Today');
  await saveSuggestedMorning(app);
  await app.tapButton('Close the day');
  await app.tapRadio('Partly');
  await app.fillField('Work completed', 'Finished the plans and both sections.');
  await app.fillField('Result achieved', 'Nine of eleven sheets are ready.');
  await app.tapButton('Save');
}
