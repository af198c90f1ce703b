import { PAGE_LIMITS } from '@okolo/map-core/pages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePageBlocks } from '../../api/pages';
import {
  Button,
  OptionSheet,
  QueryView,
  SegmentedControl,
  showToast,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { BLOCK_ICONS, BLOCK_KINDS } from '../../components/page';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { BlockList } from './components/BlockList';
import { OwnProfileRow } from './components/OwnProfileRow';
import { PagePreview } from './components/PagePreview';

const MODES = ['edit', 'preview'] as const;

export function PageBuilderScreen({
  route: { params: owner },
  navigation,
}: ScreenProps<'PageBuilder'>): ReactElement {
  const { t } = useTranslation('people');
  const query = usePageBlocks(owner);
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const isFull = (query.data?.items.length ?? 0) >= PAGE_LIMITS.blockCount;

  const profileRow =
    owner.ownerKind === 'user' ? (
      <View style={styles.profileRow}>
        <OwnProfileRow
          subtitle={t('editProfile.title')}
          avatarSize={52}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    ) : null;

  return (
    <Screen
      title={t('builder.title')}
      footer={
        mode === 'edit' &&
        query.data && (
          <Button
            label={t('builder.addBlock')}
            icon="add"
            onPress={() =>
              isFull
                ? showToast(t('errors.page_full'))
                : setIsChoosingKind(true)
            }
          />
        )
      }
    >
      <View style={styles.modes}>
        <SegmentedControl
          options={MODES.map(value => ({
            value,
            label: t(`builder.modes.${value}`),
          }))}
          value={mode}
          onChange={value => setMode(value)}
        />
      </View>
      {mode === 'edit' ? (
        <QueryView query={query}>
          {({ items }) => (
            <BlockList owner={owner} savedBlocks={items} header={profileRow} />
          )}
        </QueryView>
      ) : (
        <PagePreview owner={owner} />
      )}
      <OptionSheet
        isVisible={isChoosingKind}
        title={t('builder.addBlock')}
        onClose={() => setIsChoosingKind(false)}
        options={BLOCK_KINDS.map(kind => ({
          label: t(`blocks.${kind}.name`),
          description: t(`blocks.${kind}.description`),
          icon: BLOCK_ICONS[kind].icon,
          onSelect: () => navigation.navigate('BlockEditor', { owner, kind }),
        }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  profileRow: { paddingBottom: spacing.sm },
});
