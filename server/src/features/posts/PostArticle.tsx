import { formatDisplayName } from '@okolo/map-core/names';
import { getPlaceDisplayName } from '@okolo/map-core/places';
import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { Avatar } from '../../web/Avatar';
import { Gallery } from '../../web/Gallery';
import type { Post } from './schemas';

/** A post on a web page. */
export function PostArticle({
  post,
  language,
}: {
  post: Post;
  language: InterfaceLanguage;
}): VNode {
  const { author, business } = post;
  const publisher = business
    ? { name: business.name, url: `/b/${business.id}`, imageUrl: null }
    : {
        name: author.displayName,
        url: `/@${author.username}`,
        imageUrl: author.avatarUrl,
      };
  const date = post.createdAt.toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const placeName =
    post.place && formatDisplayName(getPlaceDisplayName(post.place, language));
  return (
    <article class="card">
      <a class="row" href={publisher.url}>
        <Avatar name={publisher.name} imageUrl={publisher.imageUrl} />
        <div>
          <h2 dir="auto">{publisher.name}</h2>
          <p class="secondary">
            {placeName && !business ? `${placeName} · ${date}` : date}
          </p>
        </div>
      </a>
      {post.text && (
        <p class="text" dir="auto">
          {post.text}
        </p>
      )}
      <Gallery media={post.media} />
      {post.poll?.options.map(option => (
        <p class="tile" dir="auto">
          {option}
        </p>
      ))}
    </article>
  );
}
