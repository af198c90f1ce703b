import { useEffect, useEffectEvent, useState } from 'react';
import { uploadMedia, type Media } from '../../api/media';
import { usePlatform } from '../../platform';
import type { LocalMedia } from '../../platform/media';

interface UploadQueue {
  /** The files that are not uploaded yet. `progress` and `error` belong to the first. */
  files: LocalMedia[];
  progress: number;
  error: unknown;
  addFiles(files: LocalMedia[]): void;
  removeFile(file: LocalMedia): void;
  retry(): void;
}

/** Uploads files one after another. A failure stops the queue until the file is retried or removed. */
export function useUploadQueue(
  onUploaded: (media: Media) => void,
): UploadQueue {
  const platform = usePlatform();
  const [files, setFiles] = useState<LocalMedia[]>([]);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<{
    file: LocalMedia;
    error: unknown;
  } | null>(null);
  const [currentFile] = files;
  const error = failure && failure.file === currentFile ? failure.error : null;

  function removeFile(file: LocalMedia): void {
    setFiles(queuedFiles => queuedFiles.filter(other => other !== file));
  }

  const finishUpload = useEffectEvent((file: LocalMedia, media: Media) => {
    removeFile(file);
    onUploaded(media);
  });

  useEffect(() => {
    if (!currentFile || error) {
      return undefined;
    }
    const controller = new AbortController();
    setProgress(0);
    uploadMedia(platform, currentFile, {
      signal: controller.signal,
      onProgress: setProgress,
    }).then(
      media => finishUpload(currentFile, media),
      uploadError =>
        controller.signal.aborted ||
        setFailure({ file: currentFile, error: uploadError }),
    );
    return () => controller.abort();
  }, [platform, currentFile, error]);

  return {
    files,
    progress,
    error,
    removeFile,
    addFiles: newFiles =>
      setFiles(queuedFiles => [...queuedFiles, ...newFiles]),
    retry: () => setFailure(null),
  };
}
