import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A photo or video on the phone. The system may delete a picked file while the app is not running. */
export interface LocalMedia {
  kind: 'image' | 'video';
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface PickRequest {
  /** The camera takes one photo. */
  source: 'library' | 'camera';
  allowsVideo: boolean;
  maximumCount: number;
}

export interface MediaPicker {
  /** Resolves to no files when the user cancels. Some Android galleries ignore `maximumCount`. */
  pickMedia(
    request: PickRequest,
  ): Promise<LocalMedia[] | 'permissionDenied' | 'unavailable'>;
}

export interface ImageResizer {
  /** Returns an upright JPEG without metadata whose longer side is at most `maximumSizePx`. */
  shrinkImage(uri: string, maximumSizePx: number): Promise<LocalMedia>;
}

export interface VideoPlayerProps {
  uri: string;
  /** A player that starts paused shows the first frame. */
  isPaused: boolean;
  hasControls: boolean;
  resizeMode: 'cover' | 'contain';
  /** Changing it reloads the video. */
  startPositionS?: number;
  onProgress?(positionS: number): void;
  onEnd?(): void;
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

export interface MediaAdapters {
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** A multipart body whose `file` part is the file. */
  createUploadBody(file: LocalMedia): Promise<FormData>;
}
