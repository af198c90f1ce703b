import {
  ACCURACY_OPACITY,
  ARROW_IMAGE_SIZE,
  DESTINATION_MARKER,
  DISC,
  getPinAppearance,
  listRouteLabels,
  MAP_PALETTES,
  MARKER_BLUE,
  MARKER_COLORS,
  ORIGIN_IMAGE_SIZE,
  POLYGON_STYLE,
  PUCK_IMAGE_SIZE,
  ROUTE_WIDTH,
  type ColorScheme,
  type MapPolygon,
  type MapRouteLine,
  type MapUserMarker,
  type MapWaypoint,
  type PinCluster,
} from '@okolo/map-core/style';
import { Fragment, memo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { addOpacity, toCoordinate } from './conversions';
import { ImageMarker, PinMarker } from './markers';
import { selectLabelledPinIds } from './pinLabels';

// Google orders shapes and markers separately.
const SHAPE_Z_INDEX = { polygon: 1, alternativeRoute: 2, route: 4 };
const MARKER_Z_INDEX = {
  routeLabel: 1,
  pin: 2,
  selectedPin: 3,
  waypoint: 4,
  user: 5,
};

export const GooglePolygons = memo(({ polygons }: { polygons: MapPolygon[] }) =>
  polygons.map(({ id, rings: [outerRing, ...holes], color }) => (
    <Polygon
      key={id}
      coordinates={outerRing.map(toCoordinate)}
      holes={holes.map(hole => hole.map(toCoordinate))}
      fillColor={addOpacity(
        MARKER_COLORS[color].fill,
        POLYGON_STYLE.fillOpacity,
      )}
      strokeColor={MARKER_COLORS[color].fill}
      strokeWidth={POLYGON_STYLE.outlineWidth}
      zIndex={SHAPE_Z_INDEX.polygon}
    />
  )),
);

interface GoogleRoutesProps {
  routes: MapRouteLine[];
  colorScheme: ColorScheme;
  onPress(routeId: string): void;
}

export const GoogleRoutes = memo(
  ({ routes, colorScheme, onPress }: GoogleRoutesProps) => {
    const palette = MAP_PALETTES[colorScheme];
    return (
      <>
        {routes.map(({ id, points, isAlternative }) => {
          const zIndex = isAlternative
            ? SHAPE_Z_INDEX.alternativeRoute
            : SHAPE_Z_INDEX.route;
          const line = {
            coordinates: points.map(toCoordinate),
            tappable: true,
            onPress: () => onPress(id),
          };
          return (
            <Fragment key={id}>
              <Polyline
                {...line}
                zIndex={zIndex}
                strokeWidth={ROUTE_WIDTH.casing}
                strokeColor={
                  isAlternative
                    ? palette.alternativeRouteCasing
                    : palette.routeCasing
                }
              />
              <Polyline
                {...line}
                zIndex={zIndex + 1}
                strokeWidth={ROUTE_WIDTH.line}
                strokeColor={
                  isAlternative ? palette.alternativeRoute : palette.route
                }
              />
            </Fragment>
          );
        })}
        {listRouteLabels(routes).map(
          ({ routeId, location, label, pillColor }) => (
            <PinMarker
              key={`${routeId} ${label} ${pillColor}`}
              location={location}
              appearance={{ shape: 'pill', label, pillColor }}
              colorScheme={colorScheme}
              hasLabel={false}
              zIndex={MARKER_Z_INDEX.routeLabel}
              onPress={() => onPress(routeId)}
            />
          ),
        )}
      </>
    );
  },
);

interface GooglePinsProps {
  clusters: PinCluster[];
  zoom: number;
  colorScheme: ColorScheme;
  onPress(pinId: string): void;
}

export const GooglePins = memo(
  ({ clusters, zoom, colorScheme, onPress }: GooglePinsProps) => {
    const labelledPinIds = selectLabelledPinIds(clusters, zoom);
    return clusters.map(cluster => {
      const { id, location } = cluster.pin;
      const content = {
        appearance: getPinAppearance(cluster),
        colorScheme,
        hasLabel: labelledPinIds.has(id),
      };
      return (
        <PinMarker
          key={JSON.stringify([id, content])}
          {...content}
          location={location}
          zIndex={
            cluster.isSelected ? MARKER_Z_INDEX.selectedPin : MARKER_Z_INDEX.pin
          }
          onPress={() => onPress(id)}
        />
      );
    });
  },
);

export const GoogleWaypoints = memo(
  ({ waypoints }: { waypoints: MapWaypoint[] }) =>
    waypoints.map(({ kind, location, label }, index) => {
      const key = `${index} ${kind} ${label}`;
      const marker = { location, zIndex: MARKER_Z_INDEX.waypoint };
      if (kind === 'destination') {
        return (
          <PinMarker
            key={key}
            {...marker}
            appearance={{
              shape: 'drop',
              ...DESTINATION_MARKER,
              title: '',
              subtitle: '',
            }}
            colorScheme="light"
            hasLabel={false}
          />
        );
      }
      return kind === 'origin' ? (
        <ImageMarker
          key={key}
          {...marker}
          imageName="origin"
          size={ORIGIN_IMAGE_SIZE}
        />
      ) : (
        <ImageMarker
          key={key}
          {...marker}
          imageName="disc-navy"
          size={DISC.imageSize}
          label={label}
        />
      );
    }),
);

export const GoogleUserMarker = memo(
  ({ kind, location, heading, accuracyM }: MapUserMarker) => (
    <>
      {Boolean(accuracyM) && (
        <Circle
          center={toCoordinate(location)}
          radius={accuracyM ?? 0}
          fillColor={addOpacity(MARKER_BLUE, ACCURACY_OPACITY)}
          strokeWidth={0}
        />
      )}
      <ImageMarker
        key={kind}
        location={location}
        imageName={kind}
        size={kind === 'arrow' ? ARROW_IMAGE_SIZE : PUCK_IMAGE_SIZE}
        flat
        rotation={heading ?? 0}
        zIndex={MARKER_Z_INDEX.user}
      />
    </>
  ),
);
