import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

export function SuggestEditButton({
  placeId,
}: {
  placeId: string;
}): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('suggestions.suggestEdit')}
      onPress={() => navigation.navigate('SuggestEdit', { placeId })}
    />
  );
}
