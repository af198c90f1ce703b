import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useNews, type Business } from '../../api/businesses';
import {
  AppText,
  IconButton,
  isAccessError,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { MediaGallery } from '../../components/media';
import { ShareLinkSheet } from '../../components/page';
import { PostList } from '../../components/social';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { BusinessActions } from './components/BusinessActions';
import { BusinessDetails } from './components/BusinessDetails';
import { BusinessHeading } from './components/BusinessHeading';
import { PendingScreen } from './components/PendingScreen';
import { PAGE_SECTIONS } from './extensions';
import { useRecordTap, VisitTracker } from './visitTracking';

function BusinessPage({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const recordTap = useRecordTap();
  const news = useNews(business.id);
  const [isSharing, setIsSharing] = useState(false);

  function sharePage(): void {
    recordTap('share');
    setIsSharing(true);
  }

  const header = (
    <View style={styles.header}>
      <MediaGallery media={business.photos} />
      <BusinessHeading business={business} />
      {business.description !== '' && (
        <AppText selectable>{business.description}</AppText>
      )}
      <BusinessActions business={business} />
      <BusinessDetails business={business} />
      {PAGE_SECTIONS.map((Section, index) => (
        <Section key={index} business={business} />
      ))}
      <SectionHeader title={t('news.title')} />
    </View>
  );
  return (
    <Screen
      title={business.name}
      actions={
        <IconButton
          icon="share-outline"
          label={t('common:share')}
          onPress={sharePage}
        />
      }
    >
      <PostList
        query={news}
        header={header}
        emptyState={{ icon: 'megaphone-outline', title: t('news.empty') }}
      />
      {isSharing && (
        <ShareLinkSheet
          title={business.name}
          url={business.pageUrl}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

export function BusinessScreen({
  route,
}: ScreenProps<'Business'>): ReactElement {
  const { businessId, source = 'link' } = route.params;
  const query = useBusiness(businessId);
  if (!query.data || isAccessError(query.error)) {
    return <PendingScreen query={query} />;
  }
  return (
    <VisitTracker businessId={businessId} source={source}>
      <BusinessPage business={query.data} />
    </VisitTracker>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg, paddingBottom: 0 },
});
