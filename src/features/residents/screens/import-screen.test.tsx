import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Schemas } from '../../../api';
import { MAX_ROSTER_BYTES } from '../roster-file';

const BATCH_DELAY_MS = 5_000;

function createRows(
  count: number,
  overrides: Partial<Schemas['RosterRow']> = {},
): Schemas['RosterRow'][] {
  return Array.from({ length: count }, (_value, index) => ({
    rowNumber: index + 2,
    email: `owner${index}@example.org`,
    name: `Owner ${index}`,
    unit: String(index),
    status: 'new',
    ...overrides,
  }));
}

function createApi(rows: Schemas['RosterRow'][]) {
  const api = new FakeApi({ role: 'manager' });
  api.state.rosterPreview.rows = rows;
  return api;
}

async function chooseFile(api: FakeApi, sizeBytes = 100) {
  const app = await renderApp({ url: '/residents/import', api });
  app.services.filePicker.pickFile.mockResolvedValue({
    name: 'owners.csv',
    sizeBytes,
    readBytes: async () => new Uint8Array(100),
  });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  await pressButton('Choose a file');
  return { ...app, pressButton };
}

describe('ImportScreen preview', () => {
  it('sends no invite before the confirmation', async () => {
    const { api } = await chooseFile(createApi(createRows(2)));

    await screen.findByText('Owner 1');

    expect(api.state.residents).toEqual([]);
  });

  it.each([
    ['existing', 'Already a member or invited'],
    ['duplicate', 'owner0@example.org is listed earlier'],
    ['missing_email', 'No email address'],
    ['invalid_email', "“owner0@example.org” isn't an email address"],
    ['too_long', 'Name or unit is over 100 characters'],
  ] as const)(
    'shows the skip reason of a row with status %s',
    async (status, expectedReason) => {
      const { user } = await chooseFile(createApi(createRows(1, { status })));

      await user.press(await screen.findByRole('tab', { name: 'Skipped 1' }));

      expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    },
  );

  it('shows the reason no_email_column', async () => {
    const api = createApi([]);
    api.failOperation('POST /invites/preview', {
      status: 400,
      errorCode: 'unreadable_roster',
      errors: [{ field: 'file', errorCode: 'no_email_column' }],
    });

    await chooseFile(api);

    expect(
      await screen.findByText(/No email column was found/),
    ).toBeOnTheScreen();
  });

  it('rejects a file over 5 MiB without uploading it', async () => {
    const { api } = await chooseFile(createApi([]), MAX_ROSTER_BYTES + 1);

    await screen.findByText(/larger than 5 MB/);

    expect(api.getRequests('POST /invites/preview')).toEqual([]);
  });

  it('uploads the same file on Retry', async () => {
    const api = createApi(createRows(1));
    api.failOperation('POST /invites/preview', {
      status: 500,
      errorCode: 'internal_error',
    });
    const { pressButton } = await chooseFile(api);
    await screen.findByText("We couldn't upload that file");
    api.restoreOperation('POST /invites/preview');

    await pressButton('Retry');

    expect(await screen.findByText('Owner 0')).toBeOnTheScreen();
  });
});

describe('ImportScreen import', () => {
  it('invites only the new rows', async () => {
    const rows = [
      ...createRows(1),
      ...createRows(1, { email: 'old@example.org', status: 'existing' }),
    ];
    const { api, pressButton } = await chooseFile(createApi(rows));

    await pressButton('Invite 1 person');

    await screen.findByText('1 person invited');
    expect(api.state.residents).toMatchObject([
      { email: 'owner0@example.org', name: 'Owner 0', unit: '0' },
    ]);
  });

  it('shows the progress after each batch', async () => {
    const { api, pressButton } = await chooseFile(createApi(createRows(250)));
    api.delayOperation('POST /invites/batch', BATCH_DELAY_MS);
    await pressButton('Invite 250 people');

    await advanceTime(BATCH_DELAY_MS);

    expect(await screen.findByText('100 of 250')).toBeOnTheScreen();
  });

  it('continues with the failed batch on Retry', async () => {
    const { api, pressButton } = await chooseFile(createApi(createRows(250)));
    api.delayOperation('POST /invites/batch', BATCH_DELAY_MS);
    await pressButton('Invite 250 people');
    await advanceTime(BATCH_DELAY_MS);
    api.failOperation('POST /invites/batch', {
      status: 500,
      errorCode: 'internal_error',
    });
    await advanceTime(BATCH_DELAY_MS);
    api.restoreOperation('POST /invites/batch');

    await pressButton('Retry');

    await screen.findByText('250 people invited');
    expect(api.state.residents).toHaveLength(250);
  });
});
