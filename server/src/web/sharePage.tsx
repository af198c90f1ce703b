import type { ComponentChildren } from 'preact';
import { z } from 'zod';
import type { AppContext } from '../context';
import type { Media } from '../features/media/schemas';
import type { InterfaceLanguage } from '../http/commonSchemas';
import { defineRawRoute, type Route } from '../http/route';
import { Gallery } from './Gallery';
import { PageLayout } from './PageLayout';
import { getPageLanguage, sendNotFoundPage, sendPage } from './sendPage';

const OPEN_LABELS = { en: 'Open in Okolo', ru: 'Открыть в Okolo' };

export interface SharePageContent {
  title: string;
  /** The large line under the title, such as a price. */
  headline: string | null;
  facts: (string | false | null)[];
  description: string;
  media?: Media[];
  children?: ComponentChildren;
}

interface SharePageDefinition {
  operationId: string;
  /** The first segment of both the web address and the app's deep link. */
  entityName: string;
  findContent(
    context: AppContext,
    id: string,
    language: InterfaceLanguage,
  ): Promise<SharePageContent | undefined>;
}

/** The public page behind a Share button, at `/<entityName>/<id>`. */
export function defineSharePageRoute({
  operationId,
  entityName,
  findContent,
}: SharePageDefinition): Route {
  return defineRawRoute({
    operationId,
    summary: `Renders a shared ${entityName}`,
    method: 'get',
    path: `/${entityName}/{id}`,
    access: 'public',
    params: z.object({ id: z.string() }),
    contentType: 'text/html',
    async handle({ context, params, request, response }) {
      const id = z.uuid().safeParse(params.id).data;
      const language = getPageLanguage(request);
      const content = id && (await findContent(context, id, language));
      if (!content) {
        return sendNotFoundPage(request, response);
      }
      const {
        title,
        headline,
        facts,
        description,
        media = [],
        children,
      } = content;
      const appPath = `${entityName}/${id}`;
      const preview = {
        url: `${context.config.PUBLIC_URL}/${appPath}`,
        description: [headline, description].filter(Boolean).join(' · '),
        imageUrl: media[0]?.url,
      };
      sendPage(
        response,
        <PageLayout
          language={language}
          title={title}
          preview={preview}
          action={{ label: OPEN_LABELS[language], appPath }}
        >
          <Gallery media={media} />
          <article class="card">
            <h1 dir="auto">{title}</h1>
            {headline && <h2 dir="auto">{headline}</h2>}
            <p class="secondary" dir="auto">
              {facts.filter(Boolean).join(' · ')}
            </p>
            {description && (
              <p class="text" dir="auto">
                {description}
              </p>
            )}
            {children}
          </article>
        </PageLayout>,
      );
    },
  });
}
