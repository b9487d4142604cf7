import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Drama from 'lucide-react-native/icons/drama';
import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves';
import Zap from 'lucide-react-native/icons/zap';
import type { SoundCategory, SoundMood } from '../api/types';

export const CATEGORY_ICONS: Record<SoundCategory, LucideIcon> = {
  line: Drama,
  comedy: Laugh,
  reaction: Zap,
  duet: Users,
  rap: MicVocal,
  party: PartyPopper,
  greeting: Hand,
};

export const MOOD_ICONS: Record<SoundMood, LucideIcon> = {
  dramatic: Drama,
  funny: Laugh,
  hype: Flame,
  sassy: Crown,
  chill: Waves,
  sweet: Heart,
};
