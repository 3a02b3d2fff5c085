import Accessibility from 'lucide-react-native/icons/accessibility'
import Archive from 'lucide-react-native/icons/archive'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import BookA from 'lucide-react-native/icons/book-a'
import BookOpen from 'lucide-react-native/icons/book-open'
import Brain from 'lucide-react-native/icons/brain'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Eraser from 'lucide-react-native/icons/eraser'
import Eye from 'lucide-react-native/icons/eye'
import FileWarning from 'lucide-react-native/icons/file-exclamation-point'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import House from 'lucide-react-native/icons/house'
import Images from 'lucide-react-native/icons/images'
import Info from 'lucide-react-native/icons/info'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Languages from 'lucide-react-native/icons/languages'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Lock from 'lucide-react-native/icons/lock'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Mouse from 'lucide-react-native/icons/mouse'
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click'
import Pointer from 'lucide-react-native/icons/pointer'
import Printer from 'lucide-react-native/icons/printer'
import ScanFace from 'lucide-react-native/icons/scan-face'
import Shapes from 'lucide-react-native/icons/shapes'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Speech from 'lucide-react-native/icons/speech'
import Sprout from 'lucide-react-native/icons/sprout'
import Star from 'lucide-react-native/icons/star'
import ToggleRight from 'lucide-react-native/icons/toggle-right'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'

/** A group and then a topic lead to every page of Settings. A topic is named after its route. */
export const GROUPS = [
  {
    name: 'selecting',
    icon: MousePointerClick,
    topics: [
      { name: 'access', icon: Accessibility },
      { name: 'try-out', icon: Star },
      { name: 'head-gaze', icon: ScanFace },
      { name: 'head-gaze-advanced', icon: SlidersHorizontal },
      { name: 'eyes', icon: Eye },
      { name: 'switch', icon: CircleDot },
      { name: 'touch', icon: Pointer },
      { name: 'hover', icon: Mouse },
    ],
  },
  {
    name: 'talking',
    icon: MessageCircle,
    topics: [
      { name: 'voice', icon: Volume2 },
      { name: 'voices', icon: Speech },
      { name: 'recordings', icon: AudioLines },
      { name: 'keyboard', icon: Keyboard },
      { name: 'learning', icon: Brain },
      { name: 'learned-words', icon: Eraser },
      { name: 'language', icon: Languages },
    ],
  },
  {
    name: 'words',
    icon: Shapes,
    topics: [
      { name: 'vocabulary', icon: BookOpen },
      { name: 'vocabulary/pages', icon: LayoutGrid },
      { name: 'vocabulary/words', icon: BookA },
      { name: 'vocabulary/picture-sets', icon: Images },
      { name: 'beginner', icon: Sprout },
      { name: 'controls', icon: ToggleRight },
    ],
  },
  {
    name: 'care',
    icon: HeartHandshake,
    topics: [
      { name: 'guide', icon: ListChecks },
      { name: 'night', icon: MoonStar },
      { name: 'other-room', icon: DoorOpen },
      { name: 'vocabulary/print', icon: Printer },
      { name: 'lock', icon: Lock },
    ],
  },
  {
    name: 'home',
    icon: House,
    topics: [
      { name: 'assistant', icon: Sparkles },
      { name: 'answers', icon: CloudSun },
      { name: 'devices', icon: House },
      { name: 'plan', icon: BadgeCheck },
    ],
  },
  {
    name: 'help',
    icon: LifeBuoy,
    topics: [
      { name: 'data', icon: Archive },
      { name: 'snapshots', icon: CalendarClock },
      { name: 'deleted', icon: Trash },
      { name: 'support', icon: MessagesSquare },
      { name: 'error-log', icon: FileWarning },
      { name: 'about', icon: Info },
    ],
  },
] as const

export type Group = (typeof GROUPS)[number]
export type Topic = Group['topics'][number]

export const MOST_TOPICS = Math.max(...GROUPS.map(({ topics }) => topics.length))
