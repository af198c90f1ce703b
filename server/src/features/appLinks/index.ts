// The association files that let Android and iOS open this server's shared pages in the app.
import { z } from 'zod';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';

const APP_ID = 'app.okolo';

/** The web pages that have a screen in the app. AndroidManifest.xml lists the same prefixes. */
const APP_LINK_PREFIXES = [
  '/@',
  '/b/',
  '/course/',
  '/event/',
  '/invite/',
  '/join/',
  '/listing/',
  '/p/',
  '/post/',
  '/resume/',
  '/vacancy/',
];

const getAndroidAssetLinks = defineRoute({
  operationId: 'getAndroidAssetLinks',
  summary: 'Lists the Android app that may open this host',
  method: 'get',
  path: '/.well-known/assetlinks.json',
  access: 'public',
  response: z.array(
    z.object({
      relation: z.array(z.string()),
      target: z.object({
        namespace: z.string(),
        package_name: z.string(),
        sha256_cert_fingerprints: z.array(z.string()),
      }),
    }),
  ),
  async handle({ context }) {
    const fingerprints = context.config.ANDROID_CERTIFICATE_FINGERPRINTS;
    return fingerprints
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: APP_ID,
              sha256_cert_fingerprints: fingerprints,
            },
          },
        ]
      : [];
  },
});

const getAppleAppSiteAssociation = defineRoute({
  operationId: 'getAppleAppSiteAssociation',
  summary: 'Lists the iOS app that may open this host, and its paths',
  method: 'get',
  path: '/.well-known/apple-app-site-association',
  access: 'public',
  response: z.object({
    applinks: z.object({
      details: z.array(
        z.object({
          appIDs: z.array(z.string()),
          components: z.array(z.object({ '/': z.string() })),
        }),
      ),
    }),
  }),
  async handle({ context }) {
    const teamId = context.config.APPLE_TEAM_ID;
    const components = APP_LINK_PREFIXES.map(prefix => ({ '/': `${prefix}*` }));
    return {
      applinks: {
        details: teamId
          ? [{ appIDs: [`${teamId}.${APP_ID}`], components }]
          : [],
      },
    };
  },
});

export const appLinksFeature: Feature = {
  routes: [getAndroidAssetLinks, getAppleAppSiteAssociation],
};
