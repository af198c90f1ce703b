import {
  convertToOpeningHours,
  listBusinessContacts,
} from '@okolo/map-core/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Business } from '../../../api/businesses';
import { usePlace } from '../../../api/places';
import { ListRow } from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { AddressRow } from '../../place/components/AddressRow';
import { HoursRow } from '../../place/components/HoursRow';
import { useRecordTap } from '../visitTracking';

const CONTACT_ICONS = {
  phone: 'call-outline',
  website: 'globe-outline',
  email: 'mail-outline',
} as const;
/** Coordinates matter only to hours that follow the sun, which weekly hours never do. */
const UNUSED_LOCATION = { lat: 0, lng: 0 };

function PlaceRows({
  placeId,
  showsHours,
}: {
  placeId: string;
  showsHours: boolean;
}): ReactElement | undefined {
  const place = usePlace(placeId).data?.value;
  return (
    place && (
      <>
        {showsHours && <HoursRow place={place} />}
        <AddressRow place={place} />
      </>
    )
  );
}

/** Hours, address and contacts. Without hours of its own, a business has those of its place. */
export function BusinessDetails({
  business,
}: {
  business: Business;
}): ReactElement | null {
  const { t } = useTranslation('place');
  const { openUrl } = useSystemActions();
  const recordTap = useRecordTap();
  const { weeklyHours, timeZone, placeId } = business;
  const contacts = listBusinessContacts(business);
  if (!weeklyHours && !placeId && contacts.length === 0) {
    return null;
  }
  return (
    <View>
      {weeklyHours && (
        <HoursRow
          place={{
            ...UNUSED_LOCATION,
            timeZone,
            hours: convertToOpeningHours(weeklyHours),
          }}
        />
      )}
      {placeId && <PlaceRows placeId={placeId} showsHours={!weeklyHours} />}
      {contacts.map(({ field, text, url }) => (
        <ListRow
          key={field}
          icon={CONTACT_ICONS[field]}
          title={t(`contacts.${field}`)}
          subtitle={text}
          onPress={() => {
            recordTap('contact');
            openUrl(url);
          }}
        />
      ))}
    </View>
  );
}
