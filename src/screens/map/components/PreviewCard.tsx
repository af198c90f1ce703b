import type { LatLng } from '@okolo/map-core/geo';
import { formatDisplayName, type DisplayName } from '@okolo/map-core/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Touchable } from '../../../components/common';
import { DisplayNameText } from '../../../components/place';
import { spacing } from '../../../styles';
import { RouteButton } from '../../route/components/RouteButton';
import { clearSelection } from '../mapStore';

interface PreviewCardProps {
  name: DisplayName;
  /** The destination of the Route button. */
  location: LatLng;
  /** Opens the detail screen. */
  onOpen?(): void;
  /** Square icon buttons beside Route. */
  actions?: ReactNode;
  /** The lines under the name. */
  children?: ReactNode;
}

/** The layout that the preview cards of all layers share. */
export function PreviewCard({
  name,
  location,
  onOpen,
  actions,
  children,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const summary = (
    <>
      <DisplayNameText name={name} variant="title" numberOfLines={2} />
      {children}
    </>
  );
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        {onOpen ? (
          <Touchable
            label={formatDisplayName(name)}
            onPress={onOpen}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <IconButton
          icon="close"
          variant="filled"
          label={t('common:close')}
          onPress={clearSelection}
        />
      </View>
      <View style={styles.actions}>
        <RouteButton
          destination={{ ...location, displayName: name }}
          style={styles.route}
        />
        {onOpen && (
          <IconButton
            icon="information-circle-outline"
            variant="square"
            label={t('preview.details')}
            onPress={onOpen}
          />
        )}
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summary: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  route: { flex: 1 },
});
