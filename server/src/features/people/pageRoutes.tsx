import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { usernameSchema } from '../accounts/schemas';
import { PersonPage } from './PersonPage';
import { findPerson } from './service';

export const personPageRoute: Route = defineRawRoute({
  operationId: 'getPersonPage',
  summary: 'Renders the personal page',
  method: 'get',
  path: '/@{username}',
  access: 'public',
  params: z.object({ username: z.string() }),
  contentType: 'text/html',
  async handle({ context, params, request, response }) {
    const username = usernameSchema.safeParse(params.username).data;
    const person = username && (await findPerson(context, null, username));
    if (!person) {
      return sendNotFoundPage(request, response);
    }
    sendPage(
      response,
      <PersonPage person={person} language={getPageLanguage(request)} />,
    );
  },
});
