import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');
const MANIFEST_URL = new URL(
  '../../../android/app/src/main/AndroidManifest.xml',
  import.meta.url,
);

describe('with signing identities', async () => {
  const { api } = await startTestServer({
    environment: {
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    },
  });

  async function fetchAppleDetails() {
    const { body } = await api
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /^application\/json/);
    return body.applinks.details[0];
  }

  it('lists the Android certificates', async () => {
    const { body } = await api.get('/.well-known/assetlinks.json');
    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.okolo',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
  });

  it('lists the iOS app id', async () => {
    expect((await fetchAppleDetails()).appIDs).toEqual([
      'ABCDE12345.app.okolo',
    ]);
  });

  it('lists the same paths as the Android manifest', async () => {
    const manifest = await readFile(MANIFEST_URL, 'utf8');
    const expected = [...manifest.matchAll(/pathPrefix="(.+?)"/g)].map(
      ([, prefix]) => ({ '/': `${prefix}*` }),
    );
    expect((await fetchAppleDetails()).components).toEqual(expected);
  });
});

describe('without signing identities', async () => {
  const { api } = await startTestServer();

  it('lists no app', async () => {
    await api.get('/.well-known/assetlinks.json').expect(200, []);
    await api
      .get('/.well-known/apple-app-site-association')
      .expect(200, { applinks: { details: [] } });
  });
});
