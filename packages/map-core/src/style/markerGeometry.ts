// Sizes in points, shared by the image generator, the vector map's layers and the marker views.

/** Pixels per point in the images of assets/map. */
export const MARKER_IMAGE_SCALE = 3;
export const ICON_IMAGE_PIXELS = 64;

/** A round pin. Its image is larger by the shadow. */
export const DISC = { diameter: 28, imageSize: 36, iconSize: 14 };

/** The drop-shaped pin of a selection or a destination. Its tip is `tipInset` above the image's bottom edge. */
export const DROP = {
  imageWidth: 52,
  imageHeight: 62,
  headDiameter: 42,
  /** From the tip to the centre of the head. */
  headElevation: 32,
  tipInset: 5,
  iconSize: 21,
};

export const BADGE = { imageSize: 18, offset: 12, fontSize: 9.5 };
export const PILL = { height: 26, paddingX: 10, fontSize: 12.5 };
export const ORIGIN_IMAGE_SIZE = 26;
export const PUCK_IMAGE_SIZE = 32;
export const ARROW_IMAGE_SIZE = 60;
export const PIN_LABEL = { fontSize: 11.5, maximumWidth: 104 };
export const ROUTE_WIDTH = {
  overviewLine: 5,
  line: 7,
  navigationLine: 14,
  casing: 10.5,
};
export const POLYGON_STYLE = { fillOpacity: 0.16, outlineWidth: 2 };
export const ACCURACY_OPACITY = 0.14;
