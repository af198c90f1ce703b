import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { usernameSchema } from '../accounts/schemas';
import { listPageBlocks } from '../pages/service';
import { listPersonPosts } from '../posts/feedService';
import { PersonPage } from './PersonPage';
import { findPerson } from './service';

const POST_COUNT = 5;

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
    const [blocks, { items: posts }] = await Promise.all([
      listPageBlocks(context, null, { ownerKind: 'user', ownerId: person.id }),
      listPersonPosts(context, null, person.id, { limit: POST_COUNT }),
    ]);
    // A search engine would keep a pulse note past its expiry.
    const lastingPosts = posts.filter(post => post.kind !== 'pulse');
    sendPage(
      response,
      <PersonPage
        person={person}
        blocks={blocks}
        posts={lastingPosts}
        language={getPageLanguage(request)}
      />,
    );
  },
});
