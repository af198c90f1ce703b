import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResumeSearch, type ResumeSummary } from '../../../api/resumes';
import {
  AppText,
  PagedList,
  SearchField,
  SegmentedControl,
} from '../../../components/common';
import { Screen } from '../../../components/layout';
import { MetaLine } from '../../located';
import { ContentRow } from '../../../components/place';
import { PersonAvatar } from '../../../components/social';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { SEARCH_DELAY_MS } from '../filterStore';
import { MAXIMUM_TITLE_LENGTH } from '../formFields';
import { SkillList } from './components/SkillList';

const SCOPES = ['all', 'specialists'] as const;
const PREVIEW_SKILL_COUNT = 3;

function ResumeRow({
  resume: { id, title, person, skills, isSpecialist },
}: {
  resume: ResumeSummary;
}): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  return (
    <ContentRow
      label={`${title}, ${person.displayName}`}
      leading={<PersonAvatar person={person} size={48} />}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('Resume', { resumeId: id })}
    >
      <AppText variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <MetaLine
        parts={[person.displayName, isSpecialist && t('resume.specialist')]}
      />
      <View style={styles.skills}>
        <SkillList skills={skills.slice(0, PREVIEW_SKILL_COUNT)} />
      </View>
    </ContentRow>
  );
}

export function ResumeSearchScreen(): ReactElement {
  const { t } = useTranslation('market');
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const query = useResumeSearch({
    scope,
    query: useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS),
  });
  return (
    <Screen title={t('resume.plural')}>
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('resume.searchPlaceholder')}
          maxLength={MAXIMUM_TITLE_LENGTH}
        />
        <SegmentedControl
          options={SCOPES.map(value => ({
            value,
            label: t(`resume.scopes.${value}`),
          }))}
          value={scope}
          onChange={value => setScope(value)}
        />
      </View>
      <PagedList
        query={query}
        getKey={resume => resume.id}
        renderItem={resume => <ResumeRow resume={resume} />}
        emptyState={{
          icon: 'people-outline',
          accent: 'blue',
          title: t('resume.noMatches'),
          message: t('resume.noMatchesMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  skills: { marginTop: 6 },
});
