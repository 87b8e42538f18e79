import { FakeApi } from '../../dev/fake-api';
import { createFakeServices } from '../../test/fake-services';
import { ACCOUNT_QUERY_KEY } from './account';
import { Session } from './session';

describe('loadAccount', () => {
  it('keeps the cached object when only serverTime has changed', async () => {
    jest.useFakeTimers();
    const api = new FakeApi();
    const session = new Session(createFakeServices({ fetch: api.fetch }));
    const firstAccount = await session.loadAccount();
    api.state.clockOffsetMs = 60_000;

    await session.loadAccount();

    expect(session.queryClient.getQueryData(ACCOUNT_QUERY_KEY)).toBe(
      firstAccount,
    );
  });
});
