import {
  formatDayHours,
  groupCatalogItems,
  listBusinessContacts,
  type WeeklyHours,
} from '@okolo/map-core/business';
import { formatMoney } from '@okolo/map-core/money';
import {
  formatLocalAddress,
  getCategoryLabel,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { Avatar } from '../../web/Avatar';
import { Gallery } from '../../web/Gallery';
import { PageLayout } from '../../web/PageLayout';
import { BLOCK_STYLES, BlockSections } from '../pages/BlockSections';
import type { PageBlock } from '../pages/schemas';
import { PostArticle } from '../posts/PostArticle';
import type { Post } from '../posts/schemas';
import type { Business, CatalogItem } from './schemas';

const LABELS = {
  en: {
    open: 'Open in Okolo',
    acceptsPoints: 'accepts points',
    hours: 'Hours',
    closed: 'Closed',
    onMap: 'On the map',
    weekdays: [
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
      'Saturday',
      'Sunday',
    ],
    catalog: {
      menu: 'Menu',
      good: 'Catalogue',
      service: 'Services',
      price: 'Price list',
    },
  },
  ru: {
    open: 'Открыть в Okolo',
    acceptsPoints: 'принимает баллы',
    hours: 'Часы работы',
    closed: 'Закрыто',
    onMap: 'На карте',
    weekdays: [
      'Понедельник',
      'Вторник',
      'Среда',
      'Четверг',
      'Пятница',
      'Суббота',
      'Воскресенье',
    ],
    catalog: {
      menu: 'Меню',
      good: 'Каталог',
      service: 'Услуги',
      price: 'Прайс-лист',
    },
  },
};

const STYLES = `${BLOCK_STYLES}
.item img { flex: none; width: 64px; height: 64px; border-radius: 14px; object-fit: cover; }
.item div { flex: 1; }
.hours { gap: 6px; font-variant-numeric: tabular-nums; }
`;

function HoursSection({
  weeklyHours,
  language,
}: {
  weeklyHours: WeeklyHours;
  language: InterfaceLanguage;
}): VNode {
  const labels = LABELS[language];
  return (
    <section class="card hours">
      <h2>{labels.hours}</h2>
      {weeklyHours.map((day, index) => (
        <p class="row entry">
          <span>{labels.weekdays[index]}</span>
          <span>
            {day ? formatDayHours(day).replace('-', ' – ') : labels.closed}
          </span>
        </p>
      ))}
    </section>
  );
}

function CatalogSections({
  items,
  language,
}: {
  items: CatalogItem[];
  language: InterfaceLanguage;
}): VNode {
  return (
    <>
      {groupCatalogItems(items).map(section => (
        <section class="card">
          <h2 dir="auto">
            {section.name || LABELS[language].catalog[section.kind]}
          </h2>
          {section.items.map(
            ({ title, description, price, photos: [photo] }) => (
              <div class="row entry item">
                {photo && (
                  <img
                    src={photo.thumbnailUrl ?? photo.url}
                    alt=""
                    loading="lazy"
                  />
                )}
                <div dir="auto">
                  <strong>{title}</strong>
                  {description && <p class="secondary text">{description}</p>}
                </div>
                <strong class="price">{formatMoney(price, language)}</strong>
              </div>
            ),
          )}
        </section>
      ))}
    </>
  );
}

interface BusinessPageProps {
  business: Business;
  place: PlaceDetail | null;
  blocks: PageBlock[];
  catalogItems: CatalogItem[];
  news: Post[];
  language: InterfaceLanguage;
}

export function BusinessPage({
  business,
  place,
  blocks,
  catalogItems,
  news,
  language,
}: BusinessPageProps): VNode {
  const labels = LABELS[language];
  const details = [
    getCategoryLabel(business.category, language),
    business.acceptsPoints && labels.acceptsPoints,
  ];
  const links = [
    ...(place
      ? [
          {
            text:
              formatLocalAddress(place.address, place.countryCode) ??
              labels.onMap,
            url: `/p/${place.id}`,
          },
        ]
      : []),
    ...listBusinessContacts(business),
  ];
  return (
    <PageLayout
      language={language}
      title={business.name}
      preview={{
        url: business.pageUrl,
        description: business.description,
        imageUrl: business.photos[0]?.url,
      }}
      action={{ label: labels.open, appPath: `b/${business.id}` }}
      styles={STYLES}
    >
      <section class="hero">
        <Avatar
          name={business.name}
          imageUrl={business.photos[0]?.thumbnailUrl ?? null}
          isLarge
        />
        <h1 dir="auto">{business.name}</h1>
        <p class="secondary">{details.filter(Boolean).join(' · ')}</p>
        {business.description && (
          <p class="text" dir="auto">
            {business.description}
          </p>
        )}
      </section>
      <Gallery media={business.photos} />
      {links.length > 0 && (
        <section class="card">
          {links.map(({ text, url }) => (
            <a class="tile row entry" href={url} rel="nofollow ugc noopener">
              <strong dir="auto">{text}</strong>
            </a>
          ))}
        </section>
      )}
      {business.weeklyHours && (
        <HoursSection weeklyHours={business.weeklyHours} language={language} />
      )}
      <CatalogSections items={catalogItems} language={language} />
      <BlockSections blocks={blocks} language={language} />
      {news.map(post => (
        <PostArticle post={post} language={language} />
      ))}
    </PageLayout>
  );
}
