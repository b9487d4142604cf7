import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bot from 'lucide-react-native/icons/bot';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Skull from 'lucide-react-native/icons/skull';
import Tv from 'lucide-react-native/icons/tv';
import type { VoiceId, VoiceMoodId } from '../api/types';
import type { GradientName } from '../theme/gradients';

interface VoiceCover {
  icon: LucideIcon;
  gradient: GradientName;
}

export const VOICE_COVERS: Record<VoiceId, VoiceCover> = {
  trailer: { icon: Clapperboard, gradient: 'dramatic' },
  hype: { icon: Flame, gradient: 'hype' },
  bestie: { icon: Heart, gradient: 'sassy' },
  villain: { icon: Skull, gradient: 'dramatic' },
  narrator: { icon: BookOpen, gradient: 'chill' },
  robot: { icon: Bot, gradient: 'sweet' },
  diva: { icon: Crown, gradient: 'hype' },
  coach: { icon: Megaphone, gradient: 'funny' },
  tiny: { icon: Baby, gradient: 'sweet' },
  anchor: { icon: Tv, gradient: 'chill' },
};

export const VOICE_IDS = Object.keys(VOICE_COVERS) as VoiceId[];

export const VOICE_MOOD_IDS: VoiceMoodId[] = [
  'neutral',
  'dramatic',
  'whisper',
  'sarcastic',
  'sing-song',
  'excited',
  'angry',
  'sad',
];
