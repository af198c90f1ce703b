export const offline = {
  title: 'Offline maps',
  unnamedArea: 'Selected area',
  commandFailed:
    "Couldn't save the change. Check that the phone has free space.",
  storage: {
    title: 'On this phone',
    share: 'Share of free storage',
    benefit: 'Map, search and routes work without internet',
    free: '{{size}} free',
  },
  empty: {
    title: 'Take the map with you',
    message:
      'Download a city or a whole country. The map, search and routes will work without internet.',
  },
  sections: {
    downloading: 'Downloading',
    areas: 'Your areas',
    coverage: 'Coverage',
  },
  wifiOnly: {
    title: 'Wi-Fi only',
    subtitle: "Don't download over mobile data",
  },
  actions: {
    add: 'Download a new area',
    addShort: 'Add an area',
    pause: 'Pause {{name}}',
    resume: 'Resume {{name}}',
    retry: 'Retry {{name}}',
    cancel: 'Cancel {{name}}',
    updateWithSize: 'Update · {{size}}',
    updateAll: 'Update all',
    showOnMap: 'Show on map',
    rename: 'Rename',
  },
  area: {
    summary: '{{size}} · {{date}}',
    today: 'today',
    upToDate: 'Up to date',
  },
  progress: {
    amount: '{{done}} of {{total}}',
    timeLeft: 'about {{duration}} left',
    installing: 'Installing…',
    starting: 'Starting…',
    queued: 'In the queue',
    paused: 'Paused',
    connection: 'Waiting for a connection',
    wifi: 'Waiting for Wi-Fi',
  },
  failures: {
    area_too_large:
      'This area is over the {{limit}} limit. Choose a smaller one.',
    no_data: "There's no map data for this area yet.",
    unsupported_format: 'Update Okolo to download maps.',
    storage_full:
      "There isn't enough space on this phone. Free some up and try again.",
    corrupt_data: 'The download arrived damaged. Try again on another network.',
    install_failed: "The map couldn't be saved. Try again.",
  },
  rename: {
    title: 'Rename area',
    label: 'Name',
    hint: 'Leave it empty to use the name on the map',
  },
  delete: {
    title: 'Delete {{name}}?',
    message:
      "This area won't work without internet until you download it again.",
  },
  cancelDownload: {
    title: 'Cancel the download?',
    message: 'The part already downloaded will be deleted.',
    confirm: 'Cancel download',
    keep: 'Keep downloading',
  },
  picker: {
    title: 'Choose an area',
    routeTitle: 'Along the route',
    search: 'City, region or country',
    noResults: 'Nothing has this name',
    searchPrompt: 'Where are you going?',
    hints: {
      frame: 'Move and zoom the map to frame the area',
      locality: 'Move the map to choose another area',
      route: 'At least 2 km on each side of the route',
    },
    downloadSize: 'Download',
    installedSize: 'On the phone',
    freeSpace: 'Free space',
    download: 'Download · {{size}}',
    downloadWithoutSize: 'Download',
    downloadLater: 'Download when online',
    offline: "You're offline, so the size isn't known yet.",
    alreadyDownloaded: 'Everything here is already on this phone.',
    saveArea: 'Save as an area',
    needsSpace: 'This area needs {{size}} of space, and {{free}} is free.',
  },
  errors: {
    area_too_large: 'This area is too large. Choose a smaller one.',
    range_not_satisfiable: "The download couldn't be resumed. Try again.",
  },
};
