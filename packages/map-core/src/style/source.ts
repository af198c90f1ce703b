/** Where the vector map loads from: the server, or downloaded files. */
export interface MapTileSource {
  /** Has `{z}`, `{x}` and `{y}`. */
  tilesUrl: string;
  /** Has `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  /** True for downloaded files, which only the vector map can draw. */
  isLocal: boolean;
  /** A new value reloads the tiles. */
  revision: string;
}
