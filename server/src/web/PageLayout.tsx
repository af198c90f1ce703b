import type { ComponentChildren, VNode } from 'preact';
import type { InterfaceLanguage } from '../http/commonSchemas';
import { STYLESHEET } from './stylesheet';

const APP_URL_PREFIX = 'okolo://';
const DESCRIPTION_LENGTH = 200;

const TAGLINES = {
  en: 'Places, people and routes around you',
  ru: 'Места, люди и маршруты вокруг вас',
};

interface LinkPreview {
  /** The page's absolute address. */
  url: string;
  description: string;
  /** May be relative to `url`. */
  imageUrl?: string | null;
}

interface PageLayoutProps {
  language: InterfaceLanguage;
  title: string;
  /** A page without a preview is also kept out of search engines. */
  preview?: LinkPreview;
  /** The button that opens `appPath` in the app. */
  action?: { label: string; appPath: string };
  /** Rules for this page, added to the shared stylesheet. Never user input. */
  styles?: string;
  children: ComponentChildren;
}

function PreviewTags({
  title,
  url,
  description,
  imageUrl,
}: LinkPreview & { title: string }): VNode {
  const summary = [...description].slice(0, DESCRIPTION_LENGTH).join('');
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={summary} />
      <meta name="twitter:card" content="summary" />
      <meta property="og:site_name" content="Okolo" />
      <meta property="og:type" content="website" />
      <meta property="og:url" content={url} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={summary} />
      {imageUrl && (
        <meta property="og:image" content={new URL(imageUrl, url).href} />
      )}
    </>
  );
}

export function PageLayout({
  language,
  title,
  preview,
  action,
  styles = '',
  children,
}: PageLayoutProps): VNode {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Okolo`}</title>
        {preview ? (
          <PreviewTags
            {...preview}
            title={title}
            description={preview.description || TAGLINES[language]}
          />
        ) : (
          <meta name="robots" content="noindex" />
        )}
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET + styles }} />
      </head>
      <body>
        <header class="brand">Okolo</header>
        <main>
          {children}
          {action && (
            <a class="button" href={APP_URL_PREFIX + action.appPath}>
              {action.label}
            </a>
          )}
        </main>
        <footer class="secondary">{TAGLINES[language]}</footer>
      </body>
    </html>
  );
}
