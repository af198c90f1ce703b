import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import { Gallery } from '../../web/Gallery';
import { PageLayout } from '../../web/PageLayout';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { inviteCodeSchema } from './schemas';
import { findCommunityByInvite, getInviteUrl } from './service';

const LABELS = {
  en: {
    invitation: "You're invited to join",
    members: 'Members',
    kinds: { group: 'Group', club: 'Club', organisation: 'Organisation' },
    joinModes: {
      open: 'Anyone can join',
      request: 'Admins approve new members',
    },
    action: 'Join in Okolo',
  },
  ru: {
    invitation: 'Вас приглашают в сообщество',
    members: 'Участников',
    kinds: { group: 'Группа', club: 'Клуб', organisation: 'Организация' },
    joinModes: {
      open: 'Вступить может любой',
      request: 'Вступление по заявке',
    },
    action: 'Вступить в Okolo',
  },
};

export const invitePageRoute: Route = defineRawRoute({
  operationId: 'getCommunityInvitePage',
  summary: 'Renders the invitation to a community',
  method: 'get',
  path: '/join/{inviteCode}',
  access: 'public',
  params: z.object({ inviteCode: inviteCodeSchema }),
  contentType: 'text/html',
  async handle({ context, params: { inviteCode }, request, response }) {
    const community = await findCommunityByInvite(context, null, inviteCode);
    if (!community) {
      return sendNotFoundPage(request, response);
    }
    const { name, description, kind, joinMode, memberCount, cover } = community;
    const language = getPageLanguage(request);
    const labels = LABELS[language];
    // Messengers show the preview, but search engines must not publish the code.
    sendPage(
      response.set('X-Robots-Tag', 'noindex'),
      <PageLayout
        language={language}
        title={name}
        preview={{
          url: getInviteUrl(context, inviteCode),
          description,
          imageUrl: cover?.url,
        }}
        action={{ label: labels.action, appPath: `join/${inviteCode}` }}
      >
        <section class="hero">
          <p class="secondary">{labels.invitation}</p>
          <h1 dir="auto">{name}</h1>
          <p class="secondary">{`${labels.kinds[kind]} · ${labels.joinModes[joinMode]}`}</p>
          {description && (
            <p class="text" dir="auto">
              {description}
            </p>
          )}
          <dl class="figures">
            <div>
              <dt class="secondary">{labels.members}</dt>
              <dd>{memberCount.toLocaleString(language)}</dd>
            </div>
          </dl>
        </section>
        <Gallery media={cover ? [cover] : []} />
      </PageLayout>,
    );
  },
});
