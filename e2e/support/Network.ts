import type { BrowserContext, Request, Route } from '@playwright/test';
import { BROWSER_API_URL } from './stack/settings';

/** An exact API path such as `/venues`, or a pattern for it. The query string is ignored. */
type PathPattern = string | RegExp;

interface FailureOptions {
  method?: string;
  status?: number;
  code?: string;
}

const apiHost = new URL(BROWSER_API_URL).host;

/** Controls the connection between the app and the API. The preview's own files always load. */
export class Network {
  private isConnected = true;
  private readonly heldRoutes = new Set<Route>();

  constructor(private readonly context: BrowserContext) {}

  /** Makes the API unreachable, as airplane mode does. */
  async disconnect(): Promise<void> {
    this.isConnected = false;
    await this.interceptRequests(/.*/, undefined, route => route.abort('internetdisconnected'));
    await this.context.routeWebSocket(
      url => url.host === apiHost,
      async socket => (this.isConnected ? socket.connectToServer() : socket.close()),
    );
  }

  /** Leaves matching requests unanswered until `restore`. */
  async holdRequests(path: PathPattern, { method }: { method?: string } = {}): Promise<void> {
    await this.interceptRequests(path, method, route => this.heldRoutes.add(route));
  }

  /** Answers matching requests with an API error until `restore`. */
  async failRequests(
    path: PathPattern,
    { method, status = 500, code = 'internal_error' }: FailureOptions = {},
  ): Promise<void> {
    await this.stubResponses(path, { code, message: code, details: {} }, { method, status });
  }

  /** Answers matching requests with `json` until `restore`. */
  async stubResponses(
    path: PathPattern,
    json: unknown,
    { method, status = 200 }: { method?: string; status?: number } = {},
  ): Promise<void> {
    await this.interceptRequests(path, method, route => route.fulfill({ status, json }));
  }

  /** Lets every request reach the API again, the held ones included. */
  async restore(): Promise<void> {
    this.isConnected = true;
    await Promise.all([...this.heldRoutes].map(route => route.continue()));
    this.heldRoutes.clear();
    await this.context.unrouteAll();
  }

  isHeld(request: Request): boolean {
    return [...this.heldRoutes].some(route => route.request() === request);
  }

  private async interceptRequests(
    path: PathPattern,
    method: string | undefined,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await this.context.route(
      ({ host, pathname }) =>
        host === apiHost && (typeof path === 'string' ? pathname === path : path.test(pathname)),
      route =>
        method && route.request().method() !== method ? route.fallback() : handleRoute(route),
    );
  }
}
