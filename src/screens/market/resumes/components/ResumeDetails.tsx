import { getContactUrl } from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Resume } from '../../../../api/resumes';
import { useAccount } from '../../../../auth/sessionStore';
import {
  AppText,
  Badge,
  Banner,
  ListRow,
  SectionHeader,
} from '../../../../components/common';
import { ScreenScroll } from '../../../../components/layout';
import { PersonRow } from '../../../../components/social';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { useAppNavigation } from '../../../../navigation/types';
import { spacing } from '../../../../styles';
import { SkillList } from './SkillList';

const CONTACT_ROWS = [
  { kind: 'phone', icon: 'call-outline' },
  { kind: 'email', icon: 'mail-outline' },
] as const;

function ContactSection({
  resume: { contacts, contactVisibility, person },
}: {
  resume: Resume;
}): ReactElement | null {
  const { t } = useTranslation('market');
  const { openUrl } = useSystemActions();
  const isOwn = person.id === useAccount().id;
  if (!contacts) {
    const message = t(
      contactVisibility === 'employers'
        ? 'resume.contactsForEmployers'
        : 'resume.contactsHidden',
    );
    return (
      <Banner icon="lock-closed-outline" tone="neutral" message={message} />
    );
  }
  return contacts.phone || contacts.email ? (
    <View>
      <SectionHeader title={t('resume.contacts')} />
      {isOwn && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`resume.visibilityHints.${contactVisibility}`)}
        </AppText>
      )}
      {CONTACT_ROWS.map(({ kind, icon }) => {
        const value = contacts[kind];
        const url = value && getContactUrl({ kind, value });
        return url ? (
          <ListRow
            key={kind}
            icon={icon}
            title={value}
            onPress={() => openUrl(url)}
          />
        ) : null;
      })}
    </View>
  ) : null;
}

export function ResumeDetails({ resume }: { resume: Resume }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { person, title, summary, skills, experience } = resume;
  return (
    <ScreenScroll>
      {!resume.isPublished && (
        <Banner
          icon="eye-off-outline"
          tone="warning"
          message={t('resume.draft')}
        />
      )}
      <View style={styles.heading}>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        {resume.isSpecialist && (
          <Badge
            label={t('resume.specialist')}
            tone="success"
            icon="flash-outline"
            style={styles.badge}
          />
        )}
        <PersonRow
          person={person}
          onPress={() =>
            navigation.push('Person', { username: person.username })
          }
        />
      </View>
      {summary ? <AppText selectable>{summary}</AppText> : null}
      <SkillList skills={skills} />
      {experience.length > 0 && (
        <View>
          <SectionHeader title={t('resume.experience')} />
          {experience.map(({ role, employer, startYear, endYear }, index) => (
            <ListRow
              key={index}
              icon="briefcase-outline"
              accent="blue"
              title={role}
              titleLineCount={2}
              subtitle={[
                employer,
                `${startYear}–${endYear ?? t('resume.present')}`,
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          ))}
        </View>
      )}
      <ContactSection resume={resume} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  badge: { alignSelf: 'flex-start' },
});
