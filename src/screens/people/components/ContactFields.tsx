import {
  AUDIENCES,
  CONTACT_KINDS,
  type ContactKind,
} from '@okolo/map-core/pages';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  OptionSheet,
  PickerField,
  type TextFieldProps,
} from '../../../components/common';
import { AUDIENCE_ICONS, CONTACT_ICONS } from '../../../components/page';
import { NEW_CONTACT } from '../blockForm';
import type { BlockFormValues } from '../formSchemas';
import { ItemGroups } from './ItemGroups';

const INPUT_PROPS: Record<ContactKind, Partial<TextFieldProps>> = {
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: { keyboardType: 'email-address', autoComplete: 'email' },
  messenger: { placeholder: 't.me/name' },
  site: { keyboardType: 'url', placeholder: 'example.com' },
};

function ContactItem({
  control,
  index,
}: {
  control: Control<BlockFormValues>;
  index: number;
}): ReactElement {
  const { t } = useTranslation('people');
  const { field: kindField } = useController({
    control,
    name: `contacts.${index}.kind`,
  });
  const { field: visibilityField } = useController({
    control,
    name: `contacts.${index}.visibility`,
  });
  const [openSheet, setOpenSheet] = useState<'kind' | 'visibility' | null>(
    null,
  );
  const kind = kindField.value;
  const visibility = visibilityField.value;
  return (
    <>
      <PickerField
        label={t('contacts.kind')}
        text={t(`contacts.kinds.${kind}`)}
        icon={CONTACT_ICONS[kind]}
        onPress={() => setOpenSheet('kind')}
      />
      <FormTextField
        control={control}
        name={`contacts.${index}.value`}
        label={t(`contacts.fields.${kind}`)}
        autoCapitalize="none"
        autoCorrect={false}
        {...INPUT_PROPS[kind]}
      />
      <PickerField
        label={t('contacts.visibility')}
        text={t(`audiences.${visibility}`)}
        icon={AUDIENCE_ICONS[visibility]}
        onPress={() => setOpenSheet('visibility')}
      />
      <OptionSheet
        isVisible={openSheet === 'kind'}
        title={t('contacts.kind')}
        onClose={() => setOpenSheet(null)}
        options={CONTACT_KINDS.map(value => ({
          label: t(`contacts.kinds.${value}`),
          icon: CONTACT_ICONS[value],
          isSelected: value === kind,
          onSelect: () => kindField.onChange(value),
        }))}
      />
      <OptionSheet
        isVisible={openSheet === 'visibility'}
        title={t('contacts.visibility')}
        onClose={() => setOpenSheet(null)}
        options={AUDIENCES.map(value => ({
          label: t(`audiences.${value}`),
          description: t(`audienceDescriptions.${value}`),
          icon: AUDIENCE_ICONS[value],
          isSelected: value === visibility,
          onSelect: () => visibilityField.onChange(value),
        }))}
      />
    </>
  );
}

export function ContactFields({
  control,
}: {
  control: Control<BlockFormValues>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'contacts',
  });
  return (
    <ItemGroups
      kind="contacts"
      fields={fields}
      onAdd={() => append(NEW_CONTACT)}
      onRemove={remove}
      renderFields={index => <ContactItem control={control} index={index} />}
    />
  );
}
