import type { Page } from '@playwright/test';
import type { Language, Session } from '@/api/generated/types.gen';

interface OpenOptions {
  /** Opens the app signed in. Without it, the app keeps the session that it has, if any. */
  session?: Session;
  language?: Language;
}

const ALA_TOO_SQUARE = { latitude: 42.8765, longitude: 74.6037 };
const SESSION_STORAGE_KEY = 'session';
const SETTINGS_STORAGE_KEY = 'settings';

export class App {
  constructor(private readonly page: Page) {}

  /** Starts the app at the deep link `path`. A second call restarts it with its stored data. */
  async open(path = '/', { session, language }: OpenOptions = {}): Promise<void> {
    if (session) {
      const { token, user } = session;
      await this.storeItem(SESSION_STORAGE_KEY, { session: { token, user }, dataOwnerId: user.id });
    }
    if (language) {
      await this.storeItem(SETTINGS_STORAGE_KEY, { state: { language }, version: 1 });
    }
    await this.page.goto(path);
  }

  /** Allows location, which is denied otherwise. The default position is in central Bishkek. */
  async grantLocation(coordinates = ALA_TOO_SQUARE): Promise<void> {
    await this.page.context().setGeolocation(coordinates);
    await this.page.context().grantPermissions(['geolocation']);
  }

  private async storeItem(key: string, value: unknown): Promise<void> {
    // A file of the export gives access to the origin's storage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(item => localStorage.setItem(item.key, item.json), {
      key,
      json: JSON.stringify(value),
    });
  }
}
