import { formatDisplayName } from '@okolo/map-core/names';
import {
  getAddressDisplayName,
  getCategoryLabel,
  getPlaceDisplayName,
  listPlaceContacts,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { PageLayout } from '../../web/PageLayout';

const LABELS = {
  en: {
    open: 'Open in Okolo',
    address: 'Address',
    near: 'Near',
    contacts: 'Contacts',
    retired: 'This place is no longer on the map.',
    credit: '© OpenStreetMap contributors',
  },
  ru: {
    open: 'Открыть в Okolo',
    address: 'Адрес',
    near: 'Рядом',
    contacts: 'Контакты',
    retired: 'Этого места больше нет на карте.',
    credit: '© участники OpenStreetMap',
  },
};

const STYLES =
  '.local-name { font-size: 20px; } .credit { text-align: center; }';

interface PlacePageProps {
  place: PlaceDetail;
  language: InterfaceLanguage;
  publicUrl: string;
}

export function PlacePage({
  place,
  language,
  publicUrl,
}: PlacePageProps): VNode {
  const labels = LABELS[language];
  const name = getPlaceDisplayName(place, language);
  const category = getCategoryLabel(place.category, language);
  const address = getAddressDisplayName(
    place.address,
    place.countryCode,
    language,
  );
  const contacts = listPlaceContacts(place);
  const appPath = `p/${place.id}`;
  return (
    <PageLayout
      language={language}
      title={formatDisplayName(name)}
      preview={{
        url: new URL(`/${appPath}`, publicUrl).href,
        description: address ? `${category} · ${address.primary}` : category,
      }}
      action={{ label: labels.open, appPath }}
      styles={STYLES}
    >
      <section class="hero">
        <p class="secondary">{category}</p>
        <h1 dir="auto">{name.primary}</h1>
        {name.secondary && (
          <p class="local-name" dir="auto">
            {name.secondary}
          </p>
        )}
        {place.isRetired && <p class="text">{labels.retired}</p>}
      </section>
      {address && (
        <section class="card">
          <h2>{place.address.isApproximate ? labels.near : labels.address}</h2>
          <p>
            <bdi>{address.primary}</bdi>
          </p>
          {address.secondary && (
            <p class="secondary">
              <bdi>{address.secondary}</bdi>
            </p>
          )}
        </section>
      )}
      {contacts.length > 0 && (
        <section class="card">
          <h2>{labels.contacts}</h2>
          {contacts.map(({ url, text }) => (
            <a key={url} href={url} rel="nofollow noreferrer">
              <bdi>{text}</bdi>
            </a>
          ))}
        </section>
      )}
      <a
        class="secondary credit"
        href="https://www.openstreetmap.org/copyright"
      >
        {labels.credit}
      </a>
    </PageLayout>
  );
}
