import type { DateTime } from 'luxon';
import type { Queryable } from '../../src/db/database.js';
import { getOnlyRow } from '../../src/db/rows.js';
import {
  memberships,
  notificationPreferences,
  users,
  type Membership,
} from '../../src/db/schema/index.js';
import type { JoinedMembership } from './seed-context.js';

export const MANAGER_EMAIL = 'priya@example.org';
export const RESIDENT_EMAIL = 'dana@example.org';
export const SUSPENDED_EMAIL = 'victor@example.org';

export interface TestLogin {
  email: string;
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: MANAGER_EMAIL, description: 'Priya Nair, manager' },
  { email: RESIDENT_EMAIL, description: 'Dana Kim, resident' },
  { email: 'amara@example.org', description: 'Amara Diallo, invited' },
  { email: SUSPENDED_EMAIL, description: 'Victor Hale, suspended' },
];

/** The first name is unique and forms the email address. */
type Person = [name: string, unit: string];

const activePeople: Person[] = [
  ['Priya Nair', '2'],
  ['Dana Kim', '14'],
  ['Eli Kim', '14'],
  ['Rob Becker', '40'],
  ['Sam Patel', '22'],
  ['Nisha Patel', '22'],
  ['Tess Wong', '3'],
  ['Yusuf Aydin', '17'],
  ['Grace Lindqvist', '5'],
  ['Hector Muñoz', '7'],
  ['Ines Muñoz', '7'],
  ['Jamal Carter', '9'],
  ['Keiko Tanaka', '11'],
  ["Liam O'Neil", '12'],
  ['Marta Kowalska', '16'],
  ['Noah Friedman', '19'],
  ['Olivia Grant', '21'],
  ['Quinn Foster', '24'],
  ['Rosa Delgado', '26'],
  ['Thanh Nguyen', '28'],
  ['Uma Raman', '30'],
  ['Walter Brandt', '31'],
  ['Zoe Marchetti', '33'],
  ['Carl Jensen', '35'],
  ['Farah Haddad', '37'],
  ['Ben Adeyemi', '38'],
];
const suspendedPeople: Person[] = [['Victor Hale', '29']];
const removedPeople: Person[] = [
  ['Paula Stein', '8'],
  ['Derek Stein', '8'],
];

// An invite expires after 14 days, so the last three have expired.
const invites: [...Person, daysAgo: number][] = [
  ['Amara Diallo', '8', 1],
  ['Luca Romano', '6', 2],
  ['Helen Park', '25', 5],
  ['Omar Siddiqui', '32', 9],
  ['Wendy Clarke', '10', 16],
  ['George Pappas', '18', 21],
  ['Irene Sokolova', '36', 27],
];

/** Inserts every membership, and returns those that belong to a user. */
export async function insertMembers(
  db: Queryable,
  communityId: string,
  now: DateTime,
): Promise<JoinedMembership[]> {
  const peopleByStatus: [Membership['status'], Person[]][] = [
    ['active', activePeople],
    ['suspended', suspendedPeople],
    ['removed', removedPeople],
  ];
  const members: JoinedMembership[] = [];
  for (const [status, people] of peopleByStatus) {
    for (const person of people) {
      const joinedAt = now.minus({ days: 90 - members.length }).toJSDate();
      members.push(
        await insertMember(db, person, { communityId, status, joinedAt }),
      );
    }
  }

  const manager = members.find(({ email }) => email === MANAGER_EMAIL);
  await db.insert(memberships).values(
    invites.map(([name, unit, daysAgo]) => ({
      communityId,
      email: getEmail(name),
      invitedName: name,
      invitedBy: manager?.userId,
      unit,
      role: 'resident' as const,
      status: 'invited' as const,
      invitedAt: now.minus({ days: daysAgo }).toJSDate(),
    })),
  );
  return members;
}

async function insertMember(
  db: Queryable,
  [name, unit]: Person,
  columns: Pick<Membership, 'communityId' | 'status'> & { joinedAt: Date },
): Promise<JoinedMembership> {
  const email = getEmail(name);
  // 555-0100 to 555-0199 are reserved for fictional use.
  const phone = `(415) 555-01${unit.padStart(2, '0')}`;
  const { id: userId } = getOnlyRow(
    await db
      .insert(users)
      .values({ email, name, phone, createdAt: columns.joinedAt })
      .returning(),
  );
  await db.insert(notificationPreferences).values({ userId });
  const membership = getOnlyRow(
    await db
      .insert(memberships)
      .values({
        ...columns,
        userId,
        email,
        unit,
        role: email === MANAGER_EMAIL ? 'manager' : 'resident',
        invitedAt: columns.joinedAt,
      })
      .returning(),
  );
  return { ...membership, userId };
}

function getEmail(name: string): string {
  return `${name.slice(0, name.indexOf(' ')).toLowerCase()}@example.org`;
}
