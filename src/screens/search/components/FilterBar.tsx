import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, OfflineBadge } from '../../../components/common';
import type { SearchSession } from '../hooks/useSearchSession';

/** `children` are further chips. */
export function FilterBar({
  session,
  children,
}: {
  session: SearchSession;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('search');
  return (
    <ChipRow>
      {session.results.data?.isOffline && (
        <View style={styles.badge}>
          <OfflineBadge />
        </View>
      )}
      <Chip
        label={t('openNow')}
        icon="time-outline"
        isSelected={session.isOpenNow}
        onPress={() => session.setIsOpenNow(!session.isOpenNow)}
      />
      {session.area && (
        <Chip
          label={t('inThisArea')}
          trailingIcon="close"
          isSelected
          onPress={() => session.setArea(null)}
        />
      )}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ badge: { justifyContent: 'center' } });
