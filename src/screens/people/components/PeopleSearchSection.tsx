import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePeopleSearch } from '../../../api/peopleLists';
import { SectionHeader } from '../../../components/common';
import { PersonRow } from '../../../components/social';
import { spacing } from '../../../styles';
import type { SearchSectionProps } from '../../search/extraSections';

export function PeopleSearchSection({
  query,
}: SearchSectionProps): ReactElement | null {
  const { t } = useTranslation('people');
  const people = usePeopleSearch(query).data?.items ?? [];
  if (people.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('searchTitle')} />
      {people.map(person => (
        <PersonRow key={person.id} person={person} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg },
});
