import type { Tile } from '@okolo/map-core/geo';
import { MAP_PALETTES } from '@okolo/map-core/style';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from '../../../components/common';
import { useInstalledMaps } from '../../../offline/useInstalledMaps';
import { usePlatform } from '../../../platform';
import { defineStyles, radius, useTheme } from '../../../styles';
import {
  loadThumbnailPaths,
  THUMBNAIL_EXTENT,
  type ThumbnailPaths,
} from '../thumbnailPaths';

const THUMBNAIL_SIZE = 60;
const CACHE_TIME_MS = 600_000;

function useThumbnailPaths(
  tile: Tile | null,
): ThumbnailPaths | null | undefined {
  const { fileStore } = usePlatform();
  const version = useInstalledMaps()?.version;
  return useQuery({
    queryKey: ['offlineThumbnail', tile, version],
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    staleTime: Infinity,
    meta: { isEphemeral: true },
    queryFn: () => tile && loadThumbnailPaths(fileStore, tile),
  }).data;
}

/** Draws one installed tile. A map view per row would cost a GPU context each. */
export function AreaThumbnail({ tile }: { tile: Tile | null }): ReactElement {
  const styles = useStyles();
  const palette = MAP_PALETTES[useTheme().scheme];
  const paths = useThumbnailPaths(tile);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {paths ? (
        <Svg
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          viewBox={`0 0 ${THUMBNAIL_EXTENT} ${THUMBNAIL_EXTENT}`}
        >
          <Path d={paths.green} fill={palette.landcover.forest} />
          <Path d={paths.water} fill={palette.water} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={paths.waterway} stroke={palette.water} strokeWidth={5} />
            <Path
              d={paths.streets}
              stroke={palette.roadCasing.street}
              strokeWidth={4}
            />
            <Path
              d={paths.streets}
              stroke={palette.road.street}
              strokeWidth={2}
            />
            <Path
              d={paths.mainRoads}
              stroke={palette.roadCasing.motorway}
              strokeWidth={6}
            />
            <Path
              d={paths.mainRoads}
              stroke={palette.road.motorway}
              strokeWidth={3}
            />
          </G>
        </Svg>
      ) : (
        <Icon name="map-outline" size={24} color="onSurfaceVariant" />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ scheme, colors }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: MAP_PALETTES[scheme].land,
  },
}));
