import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseOwner } from '../../../api/courses';
import { Button, OptionSheet } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

/** Asks for the owner when there are several. */
export function NewCourseButton({
  owners,
}: {
  owners: CourseOwner[];
}): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const [isChoosingOwner, setIsChoosingOwner] = useState(false);
  const openForm = (owner: CourseOwner): void =>
    navigation.navigate('CourseForm', { owner });
  return (
    <>
      <Button
        label={t('form.newTitle')}
        icon="add"
        onPress={() =>
          owners.length === 1 ? openForm(owners[0]) : setIsChoosingOwner(true)
        }
      />
      <OptionSheet
        isVisible={isChoosingOwner}
        title={t('form.chooseOwner')}
        options={owners.map(owner => ({
          label: owner.name,
          icon: owner.kind === 'business' ? 'storefront' : 'people',
          onSelect: () => openForm(owner),
        }))}
        onClose={() => setIsChoosingOwner(false)}
      />
    </>
  );
}
