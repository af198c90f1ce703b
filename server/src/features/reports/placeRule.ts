import type { AppContext } from '../../context';
import { enqueueChunkRebuild } from '../offline/buildService';
import { reindexPlace } from '../search/service';
import { hidePlace, listReportedPlaces, restorePlace } from './placeRepository';
import type { ReportTargetRule } from './targetRule';

async function setPlaceHidden(
  context: AppContext,
  placeId: string,
  isHidden: boolean,
): Promise<void> {
  const { database, clock } = context;
  const location = await (isHidden
    ? hidePlace(database, placeId, clock.now())
    : restorePlace(database, placeId));
  if (location) {
    await reindexPlace(context, placeId);
    await enqueueChunkRebuild(context, location);
  }
}

export const placeReportRule: ReportTargetRule = {
  async isVisible(context, _reporterId, placeId) {
    const places = await listReportedPlaces(context.database, [placeId]);
    return places.some(place => !place.isHidden);
  },
  listContent: (context, placeIds) =>
    listReportedPlaces(context.database, placeIds),
  setHidden: setPlaceHidden,
  // The row stays, or the next import would create the place again.
  remove: (context, placeId) => setPlaceHidden(context, placeId, true),
};
