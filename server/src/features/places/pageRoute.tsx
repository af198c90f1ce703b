import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { PlacePage } from './PlacePage';
import { findPlaceByLink } from './service';

export const placePageRoute: Route = defineRawRoute({
  operationId: 'getPlacePage',
  summary: "Renders the page behind a place's shared link",
  method: 'get',
  path: '/p/{placeId}',
  access: 'public',
  params: z.object({ placeId: z.string() }),
  contentType: 'text/html',
  async handle({ context, params, request, response }) {
    const place = await findPlaceByLink(context, params.placeId);
    if (!place) {
      return sendNotFoundPage(request, response);
    }
    sendPage(
      response,
      <PlacePage
        place={place}
        language={getPageLanguage(request)}
        publicUrl={context.config.PUBLIC_URL}
      />,
    );
  },
});
