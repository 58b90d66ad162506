import { buildDay, buildReview } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { flushUpdates } from '../../../test/user-actions';

test.each(['/day/2026-10-05', '/review/week/2026-10-05'])(
  '%s gives way to the paywall when Plus lapses while it is open',
  async (url) => {
    const journal = {
      days: [buildDay('2026-10-05')],
      reviews: [buildReview('week', '2026-10-05')],
    };
    const app = await renderApp({ url, journal, isEntitled: true });
    expect(app.getPathname()).toBe(url);
    app.billing.store.setState({ ownedPlan: null });
    await flushUpdates();

    expect(app.getPathname()).toBe('/paywall');
  },
);
