import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { communities, memberships, users } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { TaskDefinition } from '../../jobs/jobs.js';
import { renderInviteMail } from '../../mail/messages.js';

const payloadSchema = z.object({ membershipId: z.uuid() });

export const inviteMailTask: TaskDefinition = {
  name: 'send_invite_mail',
  run: (context, payload) =>
    sendInviteMail(context, payloadSchema.parse(payload).membershipId),
};

async function sendInviteMail(
  { db, mailSender, settings }: Context,
  membershipId: string,
): Promise<void> {
  const [invite] = await db
    .select({
      to: memberships.email,
      name: memberships.invitedName,
      communityName: communities.name,
      inviterName: users.name,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(users, eq(users.id, memberships.invitedBy))
    .where(
      and(eq(memberships.id, membershipId), eq(memberships.status, 'invited')),
    );
  // The invite may have been accepted or canceled since the job was enqueued.
  if (!invite) return;
  const { appDownloadUrl, publicUrl } = settings;
  await mailSender.sendMail(
    renderInviteMail({ ...invite, appDownloadUrl, publicUrl }),
  );
}
