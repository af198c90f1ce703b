import { MAXIMUM_QUERY_LENGTH } from '@okolo/map-core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCourseOwners } from '../../api/courseEditor';
import { Chip, ChipRow, SearchField } from '../../components/common';
import { Screen } from '../../components/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles';
import { CertificateList } from './components/CertificateList';
import { CourseList } from './components/CourseList';
import { NewCourseButton } from './components/NewCourseButton';

const SEARCH_DELAY_MS = 300;
const TABS = ['published', 'enrolled', 'managed', 'certificates'] as const;

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation('courses');
  const { data: owners = [] } = useCourseOwners();
  const [tab, setTab] = useState<(typeof TABS)[number]>('published');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const browseAction = {
    label: t('browse'),
    onPress: () => setTab('published'),
  };
  return (
    <Screen
      title={t('title')}
      footer={tab === 'managed' && <NewCourseButton owners={owners} />}
    >
      <ChipRow style={styles.tabs}>
        {TABS.filter(option => option !== 'managed' || owners.length > 0).map(
          option => (
            <Chip
              key={option}
              label={t(`tabs.${option}`)}
              isSelected={option === tab}
              onPress={() => setTab(option)}
            />
          ),
        )}
      </ChipRow>
      {tab === 'published' && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search')}
          maxLength={MAXIMUM_QUERY_LENGTH}
          style={styles.search}
        />
      )}
      {tab === 'certificates' ? (
        <CertificateList emptyAction={browseAction} />
      ) : (
        <CourseList
          key={tab}
          filter={{ scope: tab, query: tab === 'published' ? query : '' }}
          emptyAction={tab === 'enrolled' ? browseAction : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: spacing.xs },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
