import type { ReactElement, ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ListingSummary } from '../../../../api/listings';
import { useMediaUri } from '../../../../api/media';
import { Icon } from '../../../../components/common';
import { useTheme } from '../../../../styles';
import { APPEARANCES } from '../../appearance';

interface ListingPhotoProps {
  listing: ListingSummary;
  iconSize: number;
  /** Must give a size. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The cover photo, over the kind's icon, which shows while it loads and when there is none. */
export function ListingPhoto({
  listing,
  iconSize,
  style,
  children,
}: ListingPhotoProps): ReactElement {
  const uri = useMediaUri(listing.coverUrl);
  const { icon, accent } = APPEARANCES[listing.kind];
  const { container, content } = useTheme().accents[accent];
  return (
    <View style={[styles.frame, { backgroundColor: container }, style]}>
      <Icon name={icon} size={iconSize} tint={content} />
      {uri ? (
        <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
