import type { Page } from '@playwright/test';
import type { EventCreate, Session } from '@/api/generated/types.gen';
import { createBishkekInstant, getBishkekDay, shiftDay } from '@/i18n/bishkekTime';
import { expectAccessible } from './support/accessibility';
import { pickDateTime } from './support/datePicker';
import { createEvent, createText, createVenue } from './support/factories/content';
import { expect, test } from './support/fixtures';

const PAID = { isFree: false, priceKgs: 600 };

function getDay(offsetDays: number): string {
  return shiftDay(getBishkekDay(new Date()), offsetDays);
}

/** Creates a venue, and returns a function that adds an event to it at 19:00 on a day. */
async function createProgram(editor: Session, venueFields = {}) {
  const { id: venueId } = await createVenue(editor, venueFields);
  return (title: string, day: string, overrides: Partial<EventCreate> = {}) =>
    createEvent(editor, {
      venueId,
      title: createText(title),
      startsAt: createBishkekInstant(day, '19:00'),
      ...overrides,
    });
}

function findEvent(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

async function pickRange(page: Page, startDay: string, endDay: string): Promise<void> {
  const showButton = page.getByRole('button', { name: 'Show events' });
  await page.getByRole('button', { name: 'Dates', exact: true }).tap();
  // Before it slides in, the sheet rests below the screen, which Playwright takes as stable.
  await expect(showButton).toBeInViewport({ ratio: 1 });
  await pickDateTime(page, 'From', startDay);
  await pickDateTime(page, 'To', endDay);
  await showButton.tap();
}

test.describe('with a free and a paid event this week', () => {
  test.beforeEach(async ({ page, app, editor }) => {
    const addEvent = await createProgram(editor);
    await addEvent('Komuz Evening', getDay(1));
    await addEvent('Swan Lake', getDay(2), PAID);
    await app.open('/');
    await page.getByRole('tab', { name: 'Events' }).tap();
    await expect(findEvent(page, 'Swan Lake')).toBeVisible();
  });

  test('acceptance 3: Free only lists only the free event', async ({ page }) => {
    await page.getByRole('switch', { name: 'Free only' }).tap();

    await expect(findEvent(page, 'Komuz Evening')).toBeVisible();
    await expect(findEvent(page, 'Swan Lake')).toHaveCount(0);
    await expectAccessible(page);
  });

  test('acceptance 4: a range that excludes both events shows the empty state', async ({
    page,
  }) => {
    await pickRange(page, getDay(10), getDay(12));

    await expect(page.getByText('No events for these filters')).toBeVisible();
    await expect(page.getByRole('button', { name: /Komuz Evening|Swan Lake/ })).toHaveCount(0);
  });

  test('an event opens its details, and from there its venue', async ({ page }) => {
    await findEvent(page, 'Swan Lake').tap();
    await expect(page.getByRole('heading', { name: 'Swan Lake' })).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: /History Museum Ala-Too Square/ }).tap();

    await expect(page.getByRole('heading', { name: 'Upcoming events' })).toBeVisible();
  });

  test('the list and an opened event survive an offline restart', async ({
    page,
    app,
    network,
  }) => {
    await findEvent(page, 'Swan Lake').tap();
    await expect(page.getByText('Melodies from every region.')).toBeVisible();
    await network.disconnect();

    await app.open('/events');
    await expect(page.getByText('Filters need a connection')).toBeVisible();
    await findEvent(page, 'Swan Lake').tap();

    await expect(page.getByText('Melodies from every region.')).toBeVisible();
  });
});

test('three taps find the free event nearby this weekend', async ({ page, app, editor }) => {
  await page.clock.setFixedTime('2097-01-14T09:00:00+06:00');
  const addInBishkek = await createProgram(editor);
  const addInOsh = await createProgram(editor, { region: 'osh_city', lat: 40.53, lon: 72.8 });
  await addInBishkek('Craft Fair', '2097-01-19');
  await addInBishkek('Paid Ballet', '2097-01-19', PAID);
  await addInBishkek('Friday Jazz', '2097-01-18');
  await addInOsh('Distant Concert', '2097-01-20');
  await app.grantLocation();
  await app.open('/events');

  await page.getByRole('switch', { name: 'Weekend' }).tap();
  await page.getByRole('switch', { name: 'Nearby' }).tap();
  await page.getByRole('switch', { name: 'Free only' }).tap();

  await expect(page.getByRole('button', { name: /History Museum/ })).toHaveText([/Craft Fair/]);
});

test('a range lists a running exhibition once, and no play of other days', async ({
  page,
  app,
  editor,
}) => {
  const addEvent = await createProgram(editor);
  await addEvent('Felt Patterns', getDay(-40), {
    endsAt: createBishkekInstant(getDay(40), '18:00'),
  });
  for (const offsetDays of [5, 12, 26]) await addEvent('The Inspector', getDay(offsetDays));
  await app.open('/events');
  await expect(findEvent(page, 'The Inspector')).toHaveCount(3);

  await pickRange(page, getDay(10), getDay(10));

  await expect(findEvent(page, 'Felt Patterns')).toHaveText([/^Until \d+\s/]);
  await expect(findEvent(page, 'The Inspector')).toHaveCount(0);
});

test.describe('with more events than one page holds', () => {
  test.beforeEach(async ({ page, app, editor }) => {
    const addEvent = await createProgram(editor);
    await addEvent('Opening Night', getDay(1));
    await Promise.all(Array.from({ length: 50 }, () => addEvent('Matinee', getDay(2))));
    await addEvent('Closing Night', getDay(3));
    await app.open('/events');
    await expect(findEvent(page, 'Opening Night')).toBeVisible();
  });

  test('scrolling reaches the last event', async ({ page }) => {
    await findEvent(page, 'Opening Night').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await findEvent(page, 'Closing Night').isVisible()).toBe(true);
    }).toPass();
  });

  test('opening an event and returning loads no further page', async ({ page }) => {
    const requestUrls: string[] = [];
    page.on('request', request => requestUrls.push(request.url()));

    await findEvent(page, 'Opening Night').tap();
    await expect(page.getByText('Melodies from every region.')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(findEvent(page, 'Opening Night')).toBeVisible();
    expect(requestUrls.filter(url => url.includes('cursor='))).toEqual([]);
  });
});

test('Add to calendar passes the event to the system dialog', async ({ page, app, editor }) => {
  const addEvent = await createProgram(editor);
  const event = await addEvent('Komuz Evening', '2097-01-19');
  const messages: string[] = [];
  page.on('dialog', dialog => {
    messages.push(dialog.message());
    return dialog.accept();
  });
  await app.open(`/events/${event.id}`);

  await page.getByRole('button', { name: 'Add to calendar' }).tap();

  await expect.poll(() => messages[0]).toContain('Komuz Evening\n2097-01-19T13:00:00.000Z');
});

test.describe('on a device in Pago Pago', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });

  test('picking 16 January requests 2027-01-16', async ({ page, app }) => {
    await page.clock.setFixedTime('2027-01-11T09:00:00+06:00');
    await app.open('/events');
    const pendingRequest = page.waitForRequest(/startDate=/);

    await pickRange(page, '2027-01-16', '2027-01-16');

    expect((await pendingRequest).url()).toContain('startDate=2027-01-16');
  });
});
