import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Disc from 'lucide-react-native/icons/disc-3';
import Download from 'lucide-react-native/icons/download';
import Files from 'lucide-react-native/icons/files';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Library from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Usb from 'lucide-react-native/icons/usb';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** The app is always right to left, so back points right and onward points left. */
const ICONS = {
  back: ArrowRight,
  onward: ChevronLeft,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
  info: Info,
  pending: CircleDashed,
  check: Check,
  close: X,
  copy: Copy,
  download: Download,
  drive: Usb,
  files: Files,
  fingerprint: Fingerprint,
  folder: FolderOpen,
  guide: BookOpen,
  image: Disc,
  library: Library,
  link: Link,
  page: Globe,
  paste: Clipboard,
  pause: Pause,
  remove: Trash,
  retry: RotateCcw,
  search: Search,
  settings: Settings,
  share: Share,
  signed: ShieldCheck,
};

export type IconName = keyof typeof ICONS;

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, color = 'ink', size = 22 }: { name: IconName; color?: ColorName; size?: number }) {
  const Drawing = ICONS[name];
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
