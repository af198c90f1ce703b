import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogItem } from '../../../api/catalog';
import { AppText, IconTile, Touchable } from '../../../components/common';
import { MediaImage, MediaViewer } from '../../../components/media';
import { useFormatMoney } from '../../../components/money';
import { defineStyles, radius, spacing } from '../../../styles';
import { CATALOG_ICONS } from '../catalogKinds';

const PHOTO_SIZE = 56;

/** Without `onPress`, a tap opens the photo. */
export function CatalogItemRow({
  item,
  onPress,
}: {
  item: CatalogItem;
  onPress?(): void;
}): ReactElement {
  const styles = useStyles();
  const price = useFormatMoney()(item.price);
  const [isViewing, setIsViewing] = useState(false);
  const [photo] = item.photos;
  const label = [item.title, price, item.description]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      {photo ? (
        <MediaImage media={photo} isThumbnail style={styles.photo} />
      ) : (
        <IconTile
          name={CATALOG_ICONS[item.kind]}
          size={PHOTO_SIZE}
          accent="amber"
        />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="bodyStrong" color="primary" isNumeric>
            {price}
          </AppText>
        </View>
        {item.description ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {item.description}
          </AppText>
        ) : null}
      </View>
    </>
  );
  if (!onPress && !photo) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Touchable
        label={label}
        onPress={onPress ?? (() => setIsViewing(true))}
        style={styles.row}
      >
        {content}
      </Touchable>
      {isViewing && (
        <MediaViewer
          media={item.photos}
          initialIndex={0}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
}));
