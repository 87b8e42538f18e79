import { renderApp } from '../../../test/render-app';

describe('useTrackAppOpens', () => {
  it('counts a launch without the session token or the community id', async () => {
    const { api } = await renderApp();

    const [request] = api.getRequests('POST /usage-events');
    expect(request.body).toEqual({ eventName: 'app_opened' });
    expect([...request.headers.keys()]).toEqual(['content-type']);
  });
});
