export const media = {
  add: 'Add',
  source: { library: 'Choose from the gallery', camera: 'Take a photo' },
  open: {
    image: 'Open photo {{number}} of {{total}}',
    video: 'Open video {{number}} of {{total}}',
  },
  remove: {
    image: 'Remove photo {{number}}',
    video: 'Remove video {{number}}',
  },
  viewer: 'Photos and videos',
  position: '{{number}} of {{total}}',
  previous: 'Previous',
  next: 'Next',
  playVideo: 'Play video',
  videoFailed: "Couldn't play this video. Tap to try again.",
  uploading: 'Uploading',
  retryUpload: 'Upload again',
  permissionDenied: 'Allow Okolo to use your camera and photos.',
  openSettings: 'Settings',
  unavailable: "Couldn't open the camera or gallery.",
  tooMany_one: 'There was room for only {{count}} more file.',
  tooMany_other: 'There was room for only {{count}} more files.',
  saveFailed: "Couldn't save this file. Free up some space and try again.",
  errors: {
    media_too_large: 'This file is over 100 MB. Choose a shorter video.',
    media_unsupported: "This file isn't a photo or video that Okolo can read.",
    media_unavailable:
      'A photo or video is no longer available. Remove it and add it again.',
  },
};
