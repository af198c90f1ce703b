import type { Request, Response } from 'express';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import {
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from '../http/commonSchemas';
import { PageLayout } from './PageLayout';

const NOT_FOUND_LABELS = {
  en: {
    title: 'Page not found',
    message: 'The address may be mistyped, or the page is no longer available.',
    action: 'Open Okolo',
  },
  ru: {
    title: 'Страница не найдена',
    message: 'Возможно, в адресе опечатка или страница больше недоступна.',
    action: 'Открыть Okolo',
  },
};

export function getPageLanguage(request: Request): InterfaceLanguage {
  const acceptedLanguage = request.acceptsLanguages(...INTERFACE_LANGUAGES);
  return (
    INTERFACE_LANGUAGES.find(language => language === acceptedLanguage) ?? 'en'
  );
}

export function sendPage(response: Response, page: VNode): void {
  response.type('html').send(`<!doctype html>${renderToString(page)}`);
}

export function sendNotFoundPage(request: Request, response: Response): void {
  const language = getPageLanguage(request);
  const { title, message, action } = NOT_FOUND_LABELS[language];
  sendPage(
    response.status(404),
    <PageLayout
      language={language}
      title={title}
      action={{ label: action, appPath: '' }}
    >
      <section class="hero">
        <h1>{title}</h1>
        <p class="secondary">{message}</p>
      </section>
    </PageLayout>,
  );
}
