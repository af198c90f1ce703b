import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnSuggestions } from '../../api/suggestions';
import { AppText, Badge, Button, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { SuggestionCard } from './components/SuggestionCard';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
} as const;

export function SuggestionsScreen({
  navigation,
}: ScreenProps<'Suggestions'>): ReactElement {
  const { t } = useTranslation('points');
  const suggestions = useOwnSuggestions();
  return (
    <Screen
      title={t('suggestions.title')}
      footer={
        <Button
          icon="add"
          label={t('suggestions.addPlace')}
          onPress={() => navigation.navigate('AddPlace')}
        />
      }
    >
      <PagedList
        query={suggestions}
        getKey={suggestion => suggestion.id}
        renderItem={suggestion => (
          <SuggestionCard suggestion={suggestion}>
            <Badge
              tone={STATUS_TONES[suggestion.status]}
              label={t(`suggestions.statuses.${suggestion.status}`)}
            />
            {suggestion.rejectionReason && (
              <AppText color="onSurfaceVariant">
                {suggestion.rejectionReason}
              </AppText>
            )}
          </SuggestionCard>
        )}
        emptyState={{
          icon: 'map-outline',
          accent: 'teal',
          title: t('suggestions.title'),
          message: t('suggestions.emptyMessage'),
        }}
      />
    </Screen>
  );
}
