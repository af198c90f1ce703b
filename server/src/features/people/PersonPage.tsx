import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { Avatar } from '../../web/Avatar';
import { PageLayout } from '../../web/PageLayout';
import { BLOCK_STYLES, BlockSections } from '../pages/BlockSections';
import type { PageBlock } from '../pages/schemas';
import { PostArticle } from '../posts/PostArticle';
import type { Post } from '../posts/schemas';
import type { Person } from './schemas';

const LABELS = {
  en: {
    followers: 'Followers',
    following: 'Following',
    posts: 'Latest posts',
    follow: 'Follow in Okolo',
  },
  ru: {
    followers: 'Подписчики',
    following: 'Подписки',
    posts: 'Последние записи',
    follow: 'Подписаться в Okolo',
  },
};

export function PersonPage({
  person,
  blocks,
  posts,
  language,
}: {
  person: Person;
  blocks: PageBlock[];
  posts: Post[];
  language: InterfaceLanguage;
}): VNode {
  const labels = LABELS[language];
  return (
    <PageLayout
      language={language}
      title={`${person.displayName} (@${person.username})`}
      preview={{
        url: person.pageUrl,
        description: person.bio,
        imageUrl: person.avatarUrl,
      }}
      styles={BLOCK_STYLES}
      action={{ label: labels.follow, appPath: `@${person.username}` }}
    >
      <section class="hero">
        <Avatar name={person.displayName} imageUrl={person.avatarUrl} isLarge />
        <h1 dir="auto">{person.displayName}</h1>
        <p class="secondary">@{person.username}</p>
        {person.bio && (
          <p class="text" dir="auto">
            {person.bio}
          </p>
        )}
        <dl class="figures">
          <div>
            <dt class="secondary">{labels.followers}</dt>
            <dd>{person.followerCount.toLocaleString(language)}</dd>
          </div>
          <div>
            <dt class="secondary">{labels.following}</dt>
            <dd>{person.followingCount.toLocaleString(language)}</dd>
          </div>
        </dl>
      </section>
      <BlockSections blocks={blocks} language={language} />
      {posts.length > 0 && <h2>{labels.posts}</h2>}
      {posts.map(post => (
        <PostArticle post={post} language={language} />
      ))}
    </PageLayout>
  );
}
