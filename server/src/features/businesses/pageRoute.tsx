import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { listPageBlocks } from '../pages/service';
import { getPlace } from '../places/service';
import { BusinessPage } from './BusinessPage';
import { listCatalogItems } from './catalogService';
import { listNews } from './followerService';
import { findBusiness } from './service';
import { recordVisit } from './statisticsService';

const NEWS_COUNT = 3;
/** Crawlers, and the messengers that fetch a link preview. */
const ROBOT_PATTERN =
  /bot\b|crawler|spider|preview|facebookexternalhit|whatsapp|vkshare/i;

export const businessPageRoute: Route = defineRawRoute({
  operationId: 'getBusinessPage',
  summary: 'Renders a business page, and counts a view from a link',
  method: 'get',
  path: '/b/{businessId}',
  access: 'public',
  params: z.object({ businessId: z.string() }),
  contentType: 'text/html',
  async handle({ context, params, request, response }) {
    const businessId = z.uuid().safeParse(params.businessId).data;
    const business =
      businessId && (await findBusiness(context, null, businessId));
    if (!business) {
      return sendNotFoundPage(request, response);
    }
    const [place, blocks, catalogItems, news] = await Promise.all([
      business.placeId ? getPlace(context, business.placeId) : null,
      listPageBlocks(context, null, {
        ownerKind: 'business',
        ownerId: business.id,
      }),
      listCatalogItems(context, null, business.id),
      listNews(context, null, business.id, { limit: NEWS_COUNT }),
    ]);
    const userAgent = request.get('user-agent') ?? '';
    if (!ROBOT_PATTERN.test(userAgent)) {
      await recordVisit(
        context,
        { userId: null, key: `${request.ip} ${userAgent}` },
        business.id,
        {
          action: 'view',
          source: 'link',
        },
      );
    }
    sendPage(
      response,
      <BusinessPage
        business={business}
        place={place}
        blocks={blocks}
        catalogItems={catalogItems}
        news={news.items}
        language={getPageLanguage(request)}
      />,
    );
  },
});
