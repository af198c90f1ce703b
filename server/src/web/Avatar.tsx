import type { VNode } from 'preact';

interface AvatarProps {
  name: string;
  imageUrl: string | null;
  isLarge?: boolean;
}

export function Avatar({ name, imageUrl, isLarge }: AvatarProps): VNode {
  const className = isLarge ? 'avatar large' : 'avatar';
  if (imageUrl) {
    return <img class={className} src={imageUrl} alt="" />;
  }
  const initials = name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('');
  return (
    <span class={className} aria-hidden="true">
      {initials.toUpperCase()}
    </span>
  );
}
