import type { VNode } from 'preact';
import type { Media } from '../features/media/schemas';

export function Gallery({ media }: { media: Media[] }): VNode | null {
  if (media.length === 0) {
    return null;
  }
  return (
    <div class="gallery">
      {media.map(({ kind, url }) =>
        kind === 'image' ? (
          <img src={url} alt="" loading="lazy" />
        ) : (
          <video src={url} controls playsInline preload="metadata" />
        ),
      )}
    </div>
  );
}
