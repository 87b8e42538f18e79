import type { Page, Route } from '@playwright/test';

/** A method and a path, such as `GET /passes/*`. A `*` matches one segment. */
type Operation = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Ends an interception, after which requests reach the server again. */
type Restore = () => Promise<void>;

/** Changes how the server appears to one page. */
export class NetworkConditions {
  constructor(
    private readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  /** Fails each new request, as without a signal. */
  async disconnect(): Promise<Restore> {
    const urlPattern = `${this.serverUrl}/**`;
    const abortRequest = (route: Route): Promise<void> => route.abort();
    await this.page.route(urlPattern, abortRequest);
    return () => this.page.unroute(urlPattern, abortRequest);
  }

  /** Leaves the operation's requests pending until the interception ends. */
  async suspendRequests(operation: Operation): Promise<Restore> {
    let resumeRequests = (): void => {};
    const resumption = new Promise<void>((resolve) => {
      resumeRequests = resolve;
    });
    await this.interceptRequests(operation, async (route) => {
      await resumption;
      await route.fallback();
    });
    return async () => resumeRequests();
  }

  /** Answers the operation's requests with a problem document. */
  failRequests(
    operation: Operation,
    status = 500,
    errorCode = 'internal_error',
  ): Promise<Restore> {
    return this.interceptRequests(operation, (route) =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { status, errorCode, title: errorCode, detail: errorCode },
      }),
    );
  }

  private async interceptRequests(
    operation: Operation,
    handleRequest: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    const [method, path = ''] = operation.split(' ');
    const urlPattern = new RegExp(
      `^${this.serverUrl}${path.replaceAll('*', '[^/?]+')}(\\?|$)`,
    );
    const handleRoute = (route: Route): Promise<void> =>
      route.request().method() === method
        ? handleRequest(route)
        : route.fallback();
    await this.page.route(urlPattern, handleRoute);
    return () => this.page.unroute(urlPattern, handleRoute);
  }
}
