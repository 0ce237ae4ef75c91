import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createErrorBody,
  createPage,
  getRequests,
  matchPath,
  mockApi,
  setOffline,
} from '../../test/api';
import {
  getMap,
  getMarkerLabels,
  getRows,
  opera,
  renderMapScreen,
  tashRabat,
} from '../../test/mapScreen';

const mockSearch = () => mockApi.onGet(matchPath('/venues/search'));

function enterText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('lists local matches before the server answers', async () => {
  mockSearch().reply(() => new Promise(() => {}));
  await renderMapScreen();

  enterText('tash');

  expect(getRows()).toHaveLength(1);
  expect(getMarkerLabels()).toEqual(['Tash Rabat, Monument']);
});

it('puts the matches of the server before the local ones', async () => {
  mockSearch().reply(200, createPage([tashRabat]));
  await renderMapScreen();

  enterText('oper');

  await waitFor(() =>
    expect(getMarkerLabels()).toEqual(['Tash Rabat, Monument', 'Opera, Theater']),
  );
});

it('sends one request, with the filters, for a burst of typing', async () => {
  mockSearch().reply(200, createPage([opera]));
  await renderMapScreen();
  await userEvent.press(screen.getByRole('radio', { name: 'Theaters' }));

  ['о', 'оп', 'опера '].forEach(enterText);

  await screen.findByRole('button', { name: 'Opera, Theater' });
  expect(getRequests('get', '/venues/search').map(request => request.query)).toEqual([
    { q: 'опера', type: 'theater' },
  ]);
});

it('says that nothing was found only after the server answers', async () => {
  mockSearch().reply(200, createPage([]));
  await renderMapScreen();

  enterText('louvre');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('frames the local matches when the search request fails', async () => {
  mockSearch().reply(429, createErrorBody('rate_limited'));
  await renderMapScreen();

  enterText('tash');

  await waitFor(() => expect(getMap()).toHaveAccessibilityValue({ text: /^40\.8231, 75\.2887/ }));
});

it('answers at once from the catalog while offline', async () => {
  await renderMapScreen();
  setOffline(true);

  enterText('louvre');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
