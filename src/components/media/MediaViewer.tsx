import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Modal,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Media } from '../../api/media';
import { defineStyles, MINIMUM_TOUCH_SIZE, spacing } from '../../styles';
import { AppText, IconButton } from '../common';
import { InlineVideo } from './InlineVideo';
import { MediaImage } from './MediaImage';
import { ZoomableImage } from './ZoomableImage';

interface MediaViewerProps {
  media: Media[];
  initialIndex: number;
  /** Shown beneath the current item, on black. */
  renderCaption?(index: number): ReactNode;
  onClose(): void;
}

/** The full-screen viewer. Mount it to open it. */
export function MediaViewer({
  media,
  initialIndex,
  renderCaption,
  onClose,
}: MediaViewerProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Media>>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageSize = { width, height: pageHeight };

  function renderPage(item: Media, index: number): ReactElement {
    if (item.kind === 'image') {
      return (
        <ZoomableImage
          media={item}
          size={pageSize}
          isZoomed={isZoomed && index === currentIndex}
          onZoomChange={setIsZoomed}
        />
      );
    }
    return index === currentIndex ? (
      <InlineVideo media={item} style={pageSize} />
    ) : (
      <View style={[styles.page, pageSize]}>
        <MediaImage
          media={item}
          style={{ width, aspectRatio: item.width / item.height }}
        />
      </View>
    );
  }

  function showPage(index: number): void {
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index });
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={t('viewer')}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <IconButton
            icon="close"
            color="onMedia"
            label={t('common:close')}
            onPress={onClose}
          />
        </View>
        <FlatList
          ref={listRef}
          data={media}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          scrollEventThrottle={32}
          getItemLayout={(_data, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          keyExtractor={item => item.id}
          renderItem={({ item, index }) => renderPage(item, index)}
          onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
          onScroll={event =>
            setCurrentIndex(
              Math.min(
                media.length - 1,
                Math.max(
                  0,
                  Math.round(event.nativeEvent.contentOffset.x / width),
                ),
              ),
            )
          }
        />
        {renderCaption?.(currentIndex)}
        {media.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              color="onMedia"
              label={t('previous')}
              isDisabled={currentIndex === 0}
              onPress={() => showPage(currentIndex - 1)}
            />
            <AppText variant="bodyStrong" color="onMedia" isNumeric>
              {t('position', { number: currentIndex + 1, total: media.length })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              color="onMedia"
              label={t('next')}
              isDisabled={currentIndex === media.length - 1}
              onPress={() => showPage(currentIndex + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.media },
  bar: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  page: { justifyContent: 'center', overflow: 'hidden' },
}));
