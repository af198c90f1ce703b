import type { PlaceDetail } from '@okolo/map-core/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SectionHeader } from '../../../components/common';
import { ContentRow, NameText } from '../../../components/place';
import { useLanguage, useNameLanguage } from '../../../config/settings';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { listKnownNames } from '../knownNames';

const COLLAPSED_NAME_COUNT = 4;

/** Every known name, each of which a tap copies. */
export function NamesSection({
  place,
}: {
  place: PlaceDetail;
}): ReactElement | null {
  const { t } = useTranslation('place');
  const { copyText } = useSystemActions();
  const knownNames = listKnownNames(place, useNameLanguage(), useLanguage());
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNames = isExpanded
    ? knownNames
    : knownNames.slice(0, COLLAPSED_NAME_COUNT);

  if (knownNames.length === 0) {
    return null;
  }
  const showAllAction = {
    label: t('names.showAll', { total: knownNames.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <View>
      <SectionHeader
        title={t('names.title')}
        action={
          visibleNames.length < knownNames.length ? showAllAction : undefined
        }
      />
      {visibleNames.map(({ name, label }) => (
        <ContentRow
          key={name}
          label={`${t('names.copy', { name })}, ${label}`}
          trailingIcon="copy-outline"
          onPress={() => copyText(name)}
        >
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {label}
          </AppText>
          <NameText>{name}</NameText>
        </ContentRow>
      ))}
    </View>
  );
}
