import supertest from 'supertest';

/** Sends requests to one server instance with fixed headers. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** The same credentials, sent to another instance. */
  withUrl(url: string): this {
    return Object.assign(Object.create(Object.getPrototypeOf(this)), this, {
      url,
    });
  }

  request(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) {
    return supertest(this.url)[method](path).set(this.headers);
  }

  get(path: string, query: object = {}) {
    return this.request('get', path).query(query);
  }

  post(path: string, body?: object) {
    return this.request('post', path).send(body);
  }

  put(path: string, body?: object) {
    return this.request('put', path).send(body);
  }

  patch(path: string, body?: object) {
    return this.request('patch', path).send(body);
  }

  delete(path: string) {
    return this.request('delete', path);
  }
}
