import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormError } from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import type { SuggestionSubmission } from '../useSuggestionSubmission';

interface SuggestionLayoutProps {
  title: string;
  submission: SuggestionSubmission;
  onSubmit(): void;
  children: ReactNode;
}

export function SuggestionLayout({
  title,
  submission,
  onSubmit,
  children,
}: SuggestionLayoutProps): ReactElement {
  const { t } = useTranslation('points');
  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError error={submission.error} />
          <Button
            label={t('suggestions.submit')}
            onPress={onSubmit}
            isPending={submission.isPending}
          />
        </>
      }
    >
      <ScreenScroll>
        <Banner
          tone="primary"
          icon="star-outline"
          title={t('suggestions.subtitle')}
        />
        {children}
      </ScreenScroll>
    </Screen>
  );
}
