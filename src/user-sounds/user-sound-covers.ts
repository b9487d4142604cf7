import type { LucideIcon } from 'lucide-react-native';
import FileMusic from 'lucide-react-native/icons/file-music';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { GradientName } from '../theme/gradients';
import type { UserSound } from './user-sound';

export const USER_SOUND_COVERS: Record<
  UserSound['kind'],
  { icon: LucideIcon; gradient: GradientName }
> = {
  ai_line: { icon: Sparkles, gradient: 'hype' },
  ai_dialogue: { icon: MessagesSquare, gradient: 'chill' },
  imported: { icon: FileMusic, gradient: 'sweet' },
};
