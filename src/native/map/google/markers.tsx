// Markers are child views, because `image` never loads on iOS under the New Architecture.
import type { LatLng } from '@okolo/map-core/geo';
import {
  BADGE,
  DISC,
  DROP,
  estimateTextWidth,
  MAP_PALETTES,
  MARKER_COLORS,
  MARKER_WHITE,
  PILL,
  PILL_FILLS,
  PIN_LABEL,
  type ColorScheme,
  type PinAppearance,
} from '@okolo/map-core/style';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { MAP_IMAGES } from '../../../../assets/map/generated';
import { toCoordinate } from './conversions';
import { PIN_LABEL_HEIGHT } from './pinLabels';

/** Long enough for bundled images to decode. */
const SNAPSHOT_DELAY_MS = 600;

interface ViewMarkerProps extends Pick<
  MapMarkerProps,
  'onPress' | 'zIndex' | 'flat' | 'rotation'
> {
  location: LatLng;
  width: number;
  height: number;
  /** The distance from the top edge to the point that lies on `location`. */
  anchorY?: number;
  children: ReactNode;
}

/** Google redraws a tracked view on every frame, so tracking stops once it has rendered. New content needs a new `key`. */
function ViewMarker({
  location,
  width,
  height,
  anchorY = height / 2,
  children,
  ...markerProps
}: ViewMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      {...markerProps}
      coordinate={toCoordinate(location)}
      anchor={{ x: 0.5, y: anchorY / height }}
      tracksViewChanges={isTracking}
      stopPropagation
    >
      <View collapsable={false} style={[styles.marker, { width, height }]}>
        {children}
      </View>
    </Marker>
  );
}

interface ImageMarkerProps extends Omit<
  ViewMarkerProps,
  'width' | 'height' | 'children'
> {
  imageName: string;
  size: number;
  label?: string;
}

export function ImageMarker({
  imageName,
  size,
  label,
  ...markerProps
}: ImageMarkerProps): ReactElement {
  return (
    <ViewMarker {...markerProps} width={size} height={size}>
      <Image
        source={MAP_IMAGES[imageName]}
        fadeDuration={0}
        style={{ width: size, height: size }}
      />
      <Text
        allowFontScaling={false}
        style={[styles.pillText, styles.overlay, { lineHeight: size }]}
      >
        {label}
      </Text>
    </ViewMarker>
  );
}

interface PinMarkerProps extends Pick<
  ViewMarkerProps,
  'location' | 'onPress' | 'zIndex'
> {
  appearance: PinAppearance;
  colorScheme: ColorScheme;
  hasLabel: boolean;
}

export function PinMarker({
  appearance,
  colorScheme,
  hasLabel,
  ...markerProps
}: PinMarkerProps): ReactElement {
  if (appearance.shape === 'pill') {
    const { label, pillColor } = appearance;
    const width = estimateTextWidth(label, PILL.fontSize) + 2 * PILL.paddingX;
    return (
      <ViewMarker {...markerProps} width={width} height={PILL.height}>
        <View style={[styles.pill, { backgroundColor: PILL_FILLS[pillColor] }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.pillText, pillColor === 'white' && styles.darkText]}
          >
            {label}
          </Text>
        </View>
      </ViewMarker>
    );
  }

  const { shape, icon, color, title, subtitle, count } = appearance;
  const body = shape === 'drop' ? DROP_BODY : DISC_BODY;
  const palette = MAP_PALETTES[colorScheme];
  const textStyle = [styles.name, { textShadowColor: palette.halo }];
  return (
    <ViewMarker
      {...markerProps}
      width={hasLabel ? PIN_LABEL.maximumWidth : body.width + BADGE.offset}
      height={body.height + (hasLabel ? PIN_LABEL_HEIGHT : 0)}
      anchorY={body.anchorY}
    >
      <Image
        source={MAP_IMAGES[`${shape}-${color}`]}
        fadeDuration={0}
        style={{ width: body.width, height: body.height }}
      />
      <Image
        source={MAP_IMAGES[icon]}
        fadeDuration={0}
        style={[
          styles.overlay,
          {
            top: body.iconY - body.iconSize / 2,
            width: body.iconSize,
            height: body.iconSize,
          },
        ]}
      />
      {count && (
        <Text allowFontScaling={false} style={[styles.overlay, styles.badge]}>
          {count}
        </Text>
      )}
      {hasLabel && (
        <>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              textStyle,
              styles.title,
              { color: MARKER_COLORS[color][colorScheme] },
            ]}
          >
            {title}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[textStyle, { color: palette.label.secondary }]}
          >
            {subtitle}
          </Text>
        </>
      )}
    </ViewMarker>
  );
}

const DISC_BODY = {
  width: DISC.imageSize,
  height: DISC.imageSize,
  anchorY: DISC.imageSize / 2,
  iconY: DISC.imageSize / 2,
  iconSize: DISC.iconSize,
};

const DROP_BODY = {
  width: DROP.imageWidth,
  height: DROP.imageHeight,
  anchorY: DROP.imageHeight - DROP.tipInset,
  iconY: DROP.imageHeight - DROP.tipInset - DROP.headElevation,
  iconSize: DROP.iconSize,
};

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  overlay: { position: 'absolute' },
  pill: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL.height / 2,
    borderWidth: 1.5,
    borderColor: MARKER_WHITE,
  },
  pillText: { color: MARKER_WHITE, fontSize: PILL.fontSize, fontWeight: '600' },
  darkText: { color: MARKER_COLORS.navy.light },
  badge: {
    width: 16,
    lineHeight: 16,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center',
    transform: [{ translateX: BADGE.offset }],
    backgroundColor: MARKER_COLORS.navy.fill,
    color: MARKER_WHITE,
    fontSize: BADGE.fontSize,
    fontWeight: '600',
  },
  name: {
    fontSize: PIN_LABEL.fontSize,
    lineHeight: PIN_LABEL_HEIGHT / 2,
    textShadowRadius: 3,
  },
  title: { fontWeight: '600' },
});
