import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { listPagedItems } from '../../api/paging';
import { usePlacePhotos, type PostPlace } from '../../api/posts';
import { useAppNavigation } from '../../navigation/types';
import { MINIMUM_TOUCH_SIZE, radius, spacing } from '../../styles';
import { AppText, Banner, SectionHeader, Skeleton, Touchable } from '../common';
import { MediaImage, MediaViewer } from '../media';
import { PersonAvatar } from './PersonAvatar';

const PHOTO_HEIGHT = 132;
const PHOTO_WIDTH = 168;

/** The photos of posts that tag `place`. Its parent supplies the screen margin. */
export function PlacePhotos({ place }: { place: PostPlace }): ReactElement {
  const { t } = useTranslation(['feed', 'media']);
  const navigation = useAppNavigation();
  const query = usePlacePhotos(place.id);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = listPagedItems(query.data);

  function openComposer(): void {
    const { id, nameLocal, names, countryCode, category } = place;
    navigation.push('Composer', {
      place: { id, nameLocal, names, countryCode, category },
    });
  }

  function renderCaption(index: number): ReactElement {
    const { postId, author } = photos[index];
    const openPost = (): void => {
      setViewedIndex(null);
      navigation.push('Post', { postId });
    };
    return (
      <Touchable
        label={`${t('post.open')}: ${author.displayName}`}
        onPress={openPost}
        style={styles.caption}
      >
        <PersonAvatar person={author} size={32} />
        <AppText
          variant="bodyStrong"
          color="onMedia"
          numberOfLines={1}
          style={styles.authorName}
        >
          {author.displayName}
        </AppText>
        <AppText variant="bodyStrong" color="inversePrimary">
          {t('post.open')}
        </AppText>
      </Touchable>
    );
  }

  if (query.isPending) {
    return <Skeleton height={68} borderRadius={radius.control} />;
  }
  if (photos.length === 0) {
    return (
      <Banner
        icon="camera-outline"
        title={t('placePhotos.add')}
        message={query.isSuccess ? t('placePhotos.empty') : undefined}
        onPress={openComposer}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t('placePhotos.title')}
        action={{ label: t('media:add'), onPress: openComposer }}
      />
      <FlatList
        horizontal
        data={photos}
        keyExtractor={photo => photo.media.id}
        renderItem={({ item, index }) => (
          <Touchable
            label={t('media:open.image', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => setViewedIndex(index)}
          >
            <MediaImage media={item.media} isThumbnail style={styles.photo} />
          </Touchable>
        )}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage()
        }
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {viewedIndex !== null && (
        <MediaViewer
          media={photos.map(photo => photo.media)}
          initialIndex={viewedIndex}
          renderCaption={renderCaption}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: {
    width: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
    borderRadius: radius.image,
  },
  caption: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  authorName: { flex: 1 },
});
