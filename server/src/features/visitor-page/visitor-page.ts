import { Router, type Response } from 'express';
import QRCode from 'qrcode';
import type { GuestPass } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { sendMessagePage, sendPage } from '../../pages/send-page.js';
import { findVisitorPass, type VisitorPass } from './find-visitor-pass.js';
import { formatInstant, formatSchedule } from './format-validity.js';
import { getStateTexts } from './state-texts.js';

const QUIET_ZONE_MODULES = 4;
const IMAGE_PIXELS_PER_MODULE = 20;

interface TicketFact {
  label: string;
  value: string;
}

export function createVisitorPageRouter(context: Context): Router {
  const router = Router();

  router.use('/p', (_request, response, next) => {
    response.set({
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex, nofollow',
    });
    next();
  });

  router.get('/p/:token', async (request, response) => {
    const visitorPass = await findVisitorPass(context, request.params.token);
    if (visitorPass) {
      sendPage(response, 'visitor', await buildPageData(context, visitorPass));
    } else {
      sendUnknownPassPage(response);
    }
  });

  router.get('/p/:token/qr.png', async (request, response) => {
    const visitorPass = await findVisitorPass(context, request.params.token);
    if (!visitorPass?.qrPayload) {
      sendUnknownPassPage(response);
      return;
    }
    const image = await QRCode.toBuffer(visitorPass.qrPayload, {
      margin: QUIET_ZONE_MODULES,
      scale: IMAGE_PIXELS_PER_MODULE,
    });
    response.attachment('guest-pass.png').send(image);
  });

  return router;
}

/** Names each field that the template may show, which excludes the note and the host's details. */
async function buildPageData(
  { clock, settings }: Context,
  visitorPass: VisitorPass,
): Promise<object> {
  const { pass, community, qrPayload } = visitorPass;
  const texts = getStateTexts(visitorPass);
  const now = clock.getNow();
  return {
    ...texts,
    startsAt: formatInstant(pass.startsAt, community.timezone, now),
    expiresAt: formatInstant(pass.expiresAt, community.timezone, now),
    title: `${community.name} guest pass`,
    linkPreview: {
      description: texts.summary,
      imageUrl: `${settings.publicUrl}/assets/logo.png`,
    },
    communityName: community.name,
    guestName: pass.guestName,
    expiryLabel: pass.expiresAt <= now ? 'Expired' : 'Expires',
    schedule: pass.schedule && formatSchedule(pass.schedule),
    uses: qrPayload ? describeRemainingUses(pass) : describeUsedCount(pass),
    qrCodeSvg:
      qrPayload &&
      (await QRCode.toString(qrPayload, {
        type: 'svg',
        margin: QUIET_ZONE_MODULES,
      })),
    imagePath: `/p/${pass.token}/qr.png`,
  };
}

function describeRemainingUses({ usedCount, maxUses }: GuestPass): TicketFact {
  return {
    label: 'Uses left',
    value:
      maxUses === null ? 'Unlimited' : `${maxUses - usedCount} of ${maxUses}`,
  };
}

function describeUsedCount({ usedCount, maxUses }: GuestPass): TicketFact {
  return {
    label: 'Used',
    value:
      maxUses === null
        ? `${usedCount} ${usedCount === 1 ? 'time' : 'times'}`
        : `${usedCount} of ${maxUses}`,
  };
}

function sendUnknownPassPage(response: Response): void {
  sendMessagePage(response, 404, {
    icon: 'ticket',
    tone: 'neutral',
    title: "We can't find this pass",
    text: 'Check that you opened the whole link, or ask your host to send a new one.',
  });
}
