import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useSaveCommunity, type Community } from '../../../api/communities';
import type { Media } from '../../../api/media';
import {
  Button,
  ChoiceRow,
  FormError,
  FormTextField,
  SwitchRow,
} from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import { MediaField } from '../../../components/media';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/types';
import { createId } from '../../../utils/createId';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../../utils/textSchemas';
import { COMMUNITY_KINDS } from '../communityKinds';

const MAXIMUM_NAME_LENGTH = 80;
const MAXIMUM_DESCRIPTION_LENGTH = 1000;

const communityFormSchema = v.object({
  name: createRequiredTextSchema(MAXIMUM_NAME_LENGTH),
  description: createTextSchema(MAXIMUM_DESCRIPTION_LENGTH),
  kind: v.picklist(COMMUNITY_KINDS),
  joinMode: v.picklist(['open', 'request']),
  covers: v.custom<Media[]>(Array.isArray),
});

/** Creates a community, or edits `community`. */
export function CommunityForm({
  community,
}: {
  community?: Community;
}): ReactElement {
  const { t } = useTranslation(['communities', 'common']);
  const navigation = useAppNavigation();
  const [idempotencyKey] = useState(createId);
  const [isUploading, setIsUploading] = useState(false);
  const {
    mutate: saveCommunity,
    isPending,
    error,
  } = useSaveCommunity(community?.id, idempotencyKey);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(communityFormSchema),
    defaultValues: {
      name: community?.name ?? '',
      description: community?.description ?? '',
      kind: community?.kind ?? 'group',
      joinMode: community?.joinMode ?? 'open',
      covers: community?.cover ? [community.cover] : [],
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  const submitForm = handleSubmit(({ covers, ...fields }) =>
    saveCommunity(
      { ...fields, coverId: covers[0]?.id ?? null },
      {
        onSuccess({ id }) {
          allowLeaving();
          if (community) {
            navigation.goBack();
          } else {
            navigation.replace('Community', { communityId: id });
          }
        },
      },
    ),
  );

  return (
    <Screen
      title={t(community ? 'editor.editTitle' : 'editor.createTitle')}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t(community ? 'common:save' : 'editor.create')}
            isPending={isPending}
            isDisabled={isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <FormTextField control={control} name="name" label={t('editor.name')} />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          hint={t('editor.descriptionHint')}
          multiline
        />
        <Controller
          control={control}
          name="covers"
          render={({ field }) => (
            <MediaField
              label={t('editor.cover')}
              value={field.value}
              onChange={field.onChange}
              onPendingChange={setIsUploading}
              maximumCount={1}
            />
          )}
        />
        <View>
          <Controller
            control={control}
            name="kind"
            render={({ field }) => (
              <ChoiceRow
                icon="people-outline"
                title={t('editor.kind')}
                options={COMMUNITY_KINDS.map(kind => ({
                  value: kind,
                  label: t(`kinds.${kind}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="joinMode"
            render={({ field }) => (
              <SwitchRow
                icon="lock-closed-outline"
                title={t('editor.approval')}
                subtitle={t(
                  community?.joinMode === 'request' && field.value === 'open'
                    ? 'editor.hints.opened'
                    : `editor.hints.${field.value}`,
                )}
                hasDivider={false}
                value={field.value === 'request'}
                onChange={needsApproval =>
                  field.onChange(needsApproval ? 'request' : 'open')
                }
              />
            )}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
