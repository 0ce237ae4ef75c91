import { act, screen } from '@testing-library/react-native';
import type { ModerationReview } from '@/api/generated/types.gen';
import { startSession } from '@/stores/session';
import { createErrorBody, createPage, getRequests, matchPath, mockApi } from '../../test/api';
import { installFakeClock } from '../../test/clock';
import { createSession } from '../../test/factories/accounts';
import { createModerationReview } from '../../test/factories/reviews';
import { renderApp } from '../../test/render';
import { pressButton } from '../../test/userActions';

async function renderQueue(overrides: Partial<ModerationReview> = {}) {
  const review = createModerationReview({ id: 'r1', userId: 'u1', ...overrides });
  mockApi.onGet(matchPath('/editor/reviews')).reply(200, createPage([review]));
  startSession(createSession({ role: 'editor' }));
  await renderApp('Moderation');
  await screen.findByText(review.text);
}

it('shows the reasons with reports, most frequent first', async () => {
  await renderQueue({ reasonCounts: { spam: 1, offensive: 4, other: 0 } });

  const badges = screen.getAllByText(/^(Spam|Offensive|Other)/);

  expect(badges.map(badge => badge.props.children)).toEqual(['Offensive · 4', 'Spam · 1']);
});

it('explains a queued review that has no reports', async () => {
  await renderQueue({ reasonCounts: { spam: 0, offensive: 0, other: 0 } });

  expect(screen.getByText('Rewritten after being hidden')).toBeOnTheScreen();
});

it('offers only Restore for a hidden review', async () => {
  await renderQueue({ status: 'hidden' });

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide' })).not.toBeOnTheScreen();
});

it('shows a failed Hide and keeps the review', async () => {
  mockApi
    .onPost(matchPath('/editor/reviews/r1/hide'))
    .reply(500, createErrorBody('internal_error'));
  await renderQueue();

  await pressButton('Hide');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('Worth a whole afternoon.')).toBeOnTheScreen();
});

it('suspends no one when the confirmation is cancelled', async () => {
  await renderQueue();

  await pressButton('More actions: Daniyar');
  await pressButton('Suspend author');
  await pressButton('Cancel');

  expect(getRequests('put', '/editor/users/u1/suspension')).toEqual([]);
});

it('lifts a suspension from the review’s menu', async () => {
  mockApi.onDelete(matchPath('/editor/users/u1/suspension')).reply(204);
  await renderQueue({ isAuthorSuspended: true });

  await pressButton('More actions: Daniyar');
  await pressButton('Lift suspension');

  expect(await screen.findByText('Daniyar can write again')).toBeOnTheScreen();
});

describe('while the screen is open', () => {
  installFakeClock('2027-01-16T04:00:00Z');

  it('lists a newly reported review', async () => {
    await renderQueue();
    const newReview = createModerationReview({ text: 'Cheap watches for sale.' });
    mockApi.onGet(matchPath('/editor/reviews')).reply(200, createPage([newReview]));

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByText('Cheap watches for sale.')).toBeOnTheScreen();
  });

  it('updates the count of a queue', async () => {
    await renderQueue();
    const counts = { reported: 2, fewReports: 0, hidden: 0 };
    mockApi.onGet(matchPath('/editor/reviews/counts')).reply(200, counts);

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByRole('tab', { name: 'Reported · 2' })).toBeOnTheScreen();
  });

  it('stops polling under another screen', async () => {
    await renderQueue();
    await pressButton('Suspended authors');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(getRequests('get', '/editor/reviews')).toHaveLength(1);
  });
});
