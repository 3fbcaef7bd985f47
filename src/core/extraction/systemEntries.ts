/** What Windows, macOS, Linux and Android put on a drive unasked. Anything else is the user's. */

/** Whatever these hold is the system's business. */
const PRIVATE_FOLDER =
  /^(system volume information|\$recycle\.bin|recycler|lost\.dir|lost\+found|\.(spotlight-v100|fseventsd|trashes|trash|trash-\d+|temporaryitems|documentrevisions-v100|android_secure))$/;

const MEDIA =
  '(alarms|audiobooks|dcim|documents|download|movies|music|notifications|pictures|podcasts|recordings|ringtones)';

/** Android makes these at every mount. They are the system's only while they hold no file. */
const EMPTY_FOLDER = new RegExp(`^(android(/.+)?|${MEDIA}(/\\.thumbnails)?)$`);

const MARKER_FILE = new RegExp(
  `(^|/)(\\.ds_store|\\._[^/]*)$|^\\.metadata_never_index$|^(android|${MEDIA})/(.+/)?\\.(nomedia|database_uuid)$`,
);

export function classifyEntry(path: string, isFolder: boolean): 'system' | 'look-inside' | 'user' {
  const key = path.toLowerCase();
  if (PRIVATE_FOLDER.test(key) && (isFolder || key === '.trashes')) return 'system';
  if (isFolder) return EMPTY_FOLDER.test(key) ? 'look-inside' : 'user';
  return MARKER_FILE.test(key) ? 'system' : 'user';
}
