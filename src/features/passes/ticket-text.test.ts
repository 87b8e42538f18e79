import { addGuestPass } from '../../../dev/fake-api/passes';
import { createFakeState } from '../../../dev/fake-api/state';
import { formatShareMessage } from './ticket-text';

const community = { name: 'Cedar Ridge', timezone: 'America/Los_Angeles' };

describe('formatShareMessage', () => {
  it('gives absolute times with the zone, the schedule and the link', () => {
    const pass = addGuestPass(createFakeState({}), {
      startsAt: '2027-01-12T08:00-08:00',
      expiresAt: '2027-01-12T18:00-08:00',
      schedule: { weekdays: [2, 5], startTime: '08:00', endTime: '12:00' },
      shareUrl: 'https://gate.example.org/p/TOKEN',
    });

    expect(formatShareMessage(pass, community).split('\n')).toEqual([
      "Here's a guest pass to Cedar Ridge for Maria Lopez.",
      'Valid from Tue, Jan 12, 8 AM PST until Tue, Jan 12, 6 PM PST.',
      'Days and hours: Tue, Fri · 8 AM to 12 PM.',
      'Show the QR code at the gate: https://gate.example.org/p/TOKEN',
    ]);
  });

  it('omits the note', () => {
    const pass = addGuestPass(createFakeState({}), { note: 'Spare keys' });

    expect(formatShareMessage(pass, community)).not.toContain('Spare keys');
  });

  it.each([
    "Zoë O'Neil",
    '山田 太郎',
    'Pizza 🍕',
    '<script>alert(1)</script>',
    '{{communityName}} $t(appName)',
    '$& $1',
  ])('keeps the guest name %s as typed', (guestName) => {
    const pass = addGuestPass(createFakeState({}), { guestName });

    expect(formatShareMessage(pass, community)).toContain(
      `to Cedar Ridge for ${guestName}.`,
    );
  });
});
