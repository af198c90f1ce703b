import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import { PageLayout } from '../../web/PageLayout';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { PostArticle } from './PostArticle';
import { findPost } from './service';

const OPEN_LABELS = { en: 'Open in Okolo', ru: 'Открыть в Okolo' };

export const postPageRoute: Route = defineRawRoute({
  operationId: 'getPostPage',
  summary: 'Renders a shared post',
  method: 'get',
  path: '/post/{postId}',
  access: 'public',
  params: z.object({ postId: z.string() }),
  contentType: 'text/html',
  async handle({ context, params, request, response }) {
    const postId = z.uuid().safeParse(params.postId).data;
    const post = postId && (await findPost(context, null, postId));
    if (!post) {
      return sendNotFoundPage(request, response);
    }
    if (post.expiresAt) {
      response.set('X-Robots-Tag', 'noindex');
    }
    const language = getPageLanguage(request);
    const appPath = `post/${post.id}`;
    const imageUrl =
      post.media.find(({ kind }) => kind === 'image')?.url ??
      post.author.avatarUrl;
    sendPage(
      response,
      <PageLayout
        language={language}
        title={post.business?.name ?? post.author.displayName}
        preview={{
          url: `${context.config.PUBLIC_URL}/${appPath}`,
          description: post.text,
          imageUrl,
        }}
        action={{ label: OPEN_LABELS[language], appPath }}
      >
        <PostArticle post={post} language={language} />
      </PageLayout>,
    );
  },
});
