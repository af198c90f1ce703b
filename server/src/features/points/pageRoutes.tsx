import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import { Avatar } from '../../web/Avatar';
import { PageLayout } from '../../web/PageLayout';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { usernameSchema } from '../accounts/schemas';
import { findPerson } from '../people/service';

const LABELS = {
  en: {
    title: (name: string) => `${name} invites you to Okolo`,
    description:
      'A map, voice navigator and neighbourhood feed that speaks your language.',
    hint: 'Install Okolo, then open this link again.',
    action: 'Accept the invitation',
  },
  ru: {
    title: (name: string) => `${name} приглашает вас в Okolo`,
    description: 'Карта, голосовой навигатор и лента соседей на вашем языке.',
    hint: 'Установите Okolo и откройте эту ссылку ещё раз.',
    action: 'Принять приглашение',
  },
};

export const invitationPageRoute: Route = defineRawRoute({
  operationId: 'getInvitationPage',
  summary: "Renders a person's invite link",
  method: 'get',
  path: '/invite/{username}',
  access: 'public',
  params: z.object({ username: z.string() }),
  contentType: 'text/html',
  async handle({ context, params, request, response }) {
    const username = usernameSchema.safeParse(params.username).data;
    const person = username && (await findPerson(context, null, username));
    if (!person) {
      return sendNotFoundPage(request, response);
    }
    const language = getPageLanguage(request);
    const { title, description, hint, action } = LABELS[language];
    sendPage(
      response,
      <PageLayout
        language={language}
        title={title(person.displayName)}
        preview={{
          url: `${context.config.PUBLIC_URL}/invite/${username}`,
          description,
          imageUrl: person.avatarUrl,
        }}
        action={{ label: action, appPath: `invite/${username}` }}
      >
        <section class="hero">
          <Avatar
            name={person.displayName}
            imageUrl={person.avatarUrl}
            isLarge
          />
          <h1>{title(person.displayName)}</h1>
          <p class="text">{description}</p>
          <p class="secondary">{hint}</p>
        </section>
      </PageLayout>,
    );
  },
});
