import { screen } from '@testing-library/react-native';
import type { User } from '@/api/generated/types.gen';
import { startSession } from '@/stores/session';
import { matchPath, mockApi } from '../../test/api';
import { createSession } from '../../test/factories/accounts';
import { renderApp } from '../../test/render';

async function renderProfile(overrides: Partial<User> = {}) {
  mockApi
    .onGet(matchPath('/me/statistics'))
    .reply(200, { favoriteCount: 5, reviewCount: 3, photoCount: 7 });
  startSession(createSession(overrides));
  await renderApp('Tabs', { screen: 'Profile' });
  await screen.findByText('5');
}

it('presents the app as the ministry’s official guide to a guest', async () => {
  await renderApp('Tabs', { screen: 'Profile' });

  expect(screen.getByText('The official guide to the culture of Kyrgyzstan')).toBeOnTheScreen();
  expect(screen.getByText('Ministry of Culture of the Kyrgyz Republic')).toBeOnTheScreen();
});

it('shows the name and the counts', async () => {
  await renderProfile();

  expect(screen.getByRole('heading', { name: 'Aigerim' })).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

it('hides the editor area from a visitor', async () => {
  await renderProfile();

  expect(screen.queryByText('Editor area')).not.toBeOnTheScreen();
});

it('shows an editor the number of reported reviews', async () => {
  mockApi
    .onGet(matchPath('/editor/reviews/counts'))
    .reply(200, { reported: 2, fewReports: 4, hidden: 1 });

  await renderProfile({ role: 'editor' });

  expect(await screen.findByText('2 reports')).toBeOnTheScreen();
});

it('tells a suspended author about the suspension', async () => {
  await renderProfile({ isSuspended: true });

  expect(screen.getByText('The editors have suspended your reviews')).toBeOnTheScreen();
});
