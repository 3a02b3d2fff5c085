import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up'
import Check from 'lucide-react-native/icons/check'
import Compass from 'lucide-react-native/icons/compass'
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import EyeClosed from 'lucide-react-native/icons/eye-closed'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Menu from 'lucide-react-native/icons/menu'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Pencil from 'lucide-react-native/icons/pencil'
import SpellCheck from 'lucide-react-native/icons/spell-check'
import SpellCheck2 from 'lucide-react-native/icons/spell-check-2'
import Star from 'lucide-react-native/icons/star'
import Undo2 from 'lucide-react-native/icons/undo-2'
import WholeWord from 'lucide-react-native/icons/whole-word'
import X from 'lucide-react-native/icons/x'
import type { IconShape } from '@/components/ui/icon'
import type { Sign } from '@/lib/eyes/pages/choice'

export const SIGNS: Record<Sign, IconShape> = {
  menu: Menu,
  words: MessageSquareText,
  more: Ellipsis,
  back: CornerUpLeft,
  undo: Undo2,
  yes: Check,
  no: X,
  goTo: Compass,
  screen: Keyboard,
  write: Pencil,
  spell: SpellCheck,
  drop: Eraser,
  capital: ArrowBigUp,
  fix: SpellCheck2,
  pick: WholeWord,
  yesNo: MessagesSquare,
  star: Star,
  zones: LayoutGrid,
  blink: EyeClosed,
}
