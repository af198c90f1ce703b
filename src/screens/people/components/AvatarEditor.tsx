import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePerson } from '../../../api/people';
import { useSetAvatar } from '../../../api/profile';
import { useAccount } from '../../../auth/sessionStore';
import {
  Button,
  confirmAction,
  OptionSheet,
  type SheetOption,
} from '../../../components/common';
import { useMediaPicker } from '../../../components/media';
import { PersonAvatar } from '../../../components/social';
import type { PickRequest } from '../../../platform/media';
import { spacing } from '../../../styles';

/** A new photo is saved as soon as it is picked. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation(['people', 'media', 'common']);
  const { username, displayName } = useAccount();
  const avatarUrl = usePerson(username).data?.avatarUrl ?? null;
  const pickMedia = useMediaPicker();
  const { mutate: setAvatar, isPending } = useSetAvatar();
  const [isChoosing, setIsChoosing] = useState(false);

  async function pickAvatar(source: PickRequest['source']): Promise<void> {
    const [file] = await pickMedia({
      source,
      allowsVideo: false,
      maximumCount: 1,
    });
    if (file) {
      setAvatar(file);
    }
  }

  async function removeAvatar(): Promise<void> {
    if (
      await confirmAction({
        title: t('editProfile.removePhotoTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      setAvatar(null);
    }
  }

  const options: SheetOption[] = [
    {
      label: t('media:source.library'),
      icon: 'images-outline',
      onSelect: () => pickAvatar('library'),
    },
    {
      label: t('media:source.camera'),
      icon: 'camera-outline',
      onSelect: () => pickAvatar('camera'),
    },
  ];
  if (avatarUrl) {
    options.push({
      label: t('editProfile.removePhoto'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: removeAvatar,
    });
  }
  const label = t(
    avatarUrl ? 'editProfile.changePhoto' : 'editProfile.addPhoto',
  );
  return (
    <View style={styles.editor}>
      <PersonAvatar person={{ displayName, avatarUrl }} size={104} />
      <Button
        label={label}
        icon="camera-outline"
        variant="tonal"
        isCompact
        isPending={isPending}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
