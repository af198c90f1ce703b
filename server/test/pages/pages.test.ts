import { describe, expect, it } from 'vitest';
import { exportPageBlocks } from '../../src/features/pages/service';
import {
  createPost,
  createUsers,
  listItems,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const CONTACTS_BLOCK = {
  kind: 'contacts',
  contacts: [
    { kind: 'email', value: 'ana@example.com', visibility: 'everyone' },
    { kind: 'messenger', value: 't.me/ana', visibility: 'followers' },
    { kind: 'phone', value: '+995 555 010203' },
  ],
};

const getPagePath = owner => `/pages/user/${owner.id}`;

async function addBlock(owner, content) {
  const { body } = await owner.api
    .post(`${getPagePath(owner)}/blocks`)
    .send(content)
    .expect(200);
  return body.items.at(-1);
}

const addText = (owner, text) => addBlock(owner, { kind: 'text', text });

async function listContactKinds(viewer, owner, query = '') {
  const [block] = await listItems(
    viewer,
    `${getPagePath(owner)}/blocks${query}`,
  );
  return block.contacts.map(contact => contact.kind);
}

async function listPageTexts(owner) {
  return (await listItems(owner, `${getPagePath(owner)}/blocks`)).map(
    block => block.text,
  );
}

describe('contacts', async () => {
  const [owner, follower, stranger] = await createUsers(server, 3);
  await addBlock(owner, CONTACTS_BLOCK);
  await follower.api.put(`/users/${owner.id}/follow`);
  await owner.api.put(`/users/${stranger.id}/follow`);

  it.each([
    ['an anonymous viewer', server, '', ['email']],
    ['a user whom the owner follows', stranger, '', ['email']],
    ['a follower', follower, '', ['email', 'messenger']],
    ['the owner', owner, '', ['email', 'messenger', 'phone']],
    [
      'the preview for followers',
      owner,
      '?previewAudience=followers',
      ['email', 'messenger'],
    ],
    ['the preview for everyone', owner, '?previewAudience=everyone', ['email']],
    [
      "a stranger who asks for the owner's preview",
      stranger,
      '?previewAudience=me',
      ['email'],
    ],
  ])('filters for %s', async (_name, viewer, query, expectedKinds) => {
    expect(await listContactKinds(viewer, owner, query)).toEqual(expectedKinds);
  });

  it('omits a block whose contacts are all hidden', async () => {
    const ana = await server.createTestUser();
    await addBlock(ana, {
      kind: 'contacts',
      title: 'Home',
      contacts: [{ kind: 'phone', value: '555 0102' }],
    });
    expect(await listItems(stranger, `${getPagePath(ana)}/blocks`)).toEqual([]);
  });

  it("shows only public contacts on the web page, even with the owner's session", async () => {
    const { text } = await owner.api.get(`/@${owner.username}`).expect(200);
    expect(text).toContain('href="mailto:ana@example.com"');
    expect(text).not.toMatch(/t\.me|010203/);
  });

  it('exports private contacts', async () => {
    const [block] = await exportPageBlocks(server.context, {
      ownerKind: 'user',
      ownerId: owner.id,
    });
    expect(block.contacts[2]).toEqual({
      kind: 'phone',
      value: '+995 555 010203',
      visibility: 'me',
    });
  });
});

describe('access', () => {
  it("refuses every change to another user's page", async () => {
    const [ana, ben] = await createUsers(server, 2);
    const { id } = await addText(ana, 'Mine');
    const content = { kind: 'text', text: 'Changed' };
    await ben.api
      .post(`${getPagePath(ana)}/blocks`)
      .send(content)
      .expect(403);
    await ben.api
      .put(`${getPagePath(ana)}/blocks/${id}`)
      .send(content)
      .expect(403);
    await ben.api.delete(`${getPagePath(ana)}/blocks/${id}`).expect(403);
    await ben.api
      .put(`${getPagePath(ana)}/order`)
      .send({ blockIds: [] })
      .expect(403);
  });

  it("does not reach another page's block through the caller's page", async () => {
    const [ana, ben] = await createUsers(server, 2);
    const { id } = await addText(ana, 'Mine');
    await ben.api
      .put(`${getPagePath(ben)}/blocks/${id}`)
      .send({ kind: 'text', text: 'Changed' })
      .expect(404);
    await ben.api.delete(`${getPagePath(ben)}/blocks/${id}`);
    expect(await listPageTexts(ana)).toEqual(['Mine']);
  });

  it('hides the page from a blocked user', async () => {
    const [ana, ben] = await createUsers(server, 2);
    await ana.api.put(`/blocks/${ben.id}`);
    await ben.api.get(`${getPagePath(ana)}/blocks`).expect(404);
  });

  it('hides the page and its photos once the account is deleted', async () => {
    const ana = await server.createTestUser();
    const photo = await uploadPhoto(ana);
    await addBlock(ana, { kind: 'gallery', mediaIds: [photo.id] });
    await server.api.get(photo.url).expect(200);
    await markUserDeleted(server, ana);
    await server.api.get(`${getPagePath(ana)}/blocks`).expect(404);
    await server.api.get(photo.url).expect(404);
  });
});

describe('builder', () => {
  it('edits a block without moving it', async () => {
    const ana = await server.createTestUser();
    const { id } = await addText(ana, 'A');
    await addText(ana, 'B');
    await ana.api
      .put(`${getPagePath(ana)}/blocks/${id}`)
      .send({ kind: 'text', text: ' C ' })
      .expect(200);
    expect(await listPageTexts(ana)).toEqual(['C', 'B']);
  });

  it('puts blocks that an order omits last', async () => {
    const ana = await server.createTestUser();
    const first = await addText(ana, 'A');
    await addText(ana, 'B');
    const third = await addText(ana, 'C');
    await ana.api
      .put(`${getPagePath(ana)}/order`)
      .send({ blockIds: [third.id, ana.id, first.id] })
      .expect(200);
    expect(await listPageTexts(ana)).toEqual(['C', 'A', 'B']);
  });

  it('deletes the photos of a deleted gallery', async () => {
    const ana = await server.createTestUser();
    const photo = await uploadPhoto(ana);
    const { id } = await addBlock(ana, {
      kind: 'gallery',
      mediaIds: [photo.id],
    });
    await ana.api.delete(`${getPagePath(ana)}/blocks/${id}`).expect(200);
    await server.api.get(photo.url).expect(404);
  });

  it("adds no gallery with another user's photo", async () => {
    const [ana, ben] = await createUsers(server, 2);
    const photo = await uploadPhoto(ben);
    await ana.api
      .post(`${getPagePath(ana)}/blocks`)
      .send({ kind: 'gallery', mediaIds: [photo.id] })
      .expect(422);
    expect(await listPageTexts(ana)).toEqual([]);
  });

  it('holds 20 blocks after 22 simultaneous additions', async () => {
    const ana = await server.createTestUser();
    await Promise.all(
      Array.from({ length: 22 }, () =>
        ana.api
          .post(`${getPagePath(ana)}/blocks`)
          .send({ kind: 'text', text: 'A' }),
      ),
    );
    expect(await listPageTexts(ana)).toHaveLength(20);
  });

  it.each([
    [{ kind: 'text', text: '  ' }, 'text'],
    [{ kind: 'gallery', mediaIds: [] }, 'mediaIds'],
    [{ kind: 'links', links: [{ url: 'javascript:alert(1)' }] }, 'links.0.url'],
    [
      { kind: 'contacts', contacts: [{ kind: 'phone', value: 'soon' }] },
      'contacts.0.value',
    ],
  ])('refuses %j', async (content, expectedPath) => {
    const ana = await server.createTestUser();
    const { body } = await ana.api
      .post(`${getPagePath(ana)}/blocks`)
      .send(content)
      .expect(400);
    expect(body.fields[0].path).toBe(expectedPath);
  });
});

describe('web page', () => {
  it("escapes the owner's text", async () => {
    const ana = await server.createTestUser();
    await addBlock(ana, {
      kind: 'links',
      links: [{ title: '<b>Shop', url: 'example.com/"x' }],
    });
    const { text } = await server.api.get(`/@${ana.username}`);
    expect(text).toContain('&lt;b>Shop');
    expect(text).toContain('href="https://example.com/&quot;x"');
  });

  it('shows posts but no pulse notes', async () => {
    const ana = await server.createTestUser();
    await createPost(ana, { text: 'Lasting' });
    await createPost(ana, {
      kind: 'pulse',
      text: 'Temporary',
      location: { lat: 1, lng: 1 },
    });
    const { text } = await server.api.get(`/@${ana.username}`);
    expect(text).toContain('Lasting');
    expect(text).not.toContain('Temporary');
  });
});
