import Anchor from 'lucide-react-native/icons/anchor';
import Bird from 'lucide-react-native/icons/bird';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplet from 'lucide-react-native/icons/droplet';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mountain from 'lucide-react-native/icons/mountain';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';

import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import type { Glyph } from '../../components/icons/Icon';
import type { BundledArticle } from './articleCatalog';

// Separate from the article modules, so that those load without React Native.
export const ARTICLE_GLYPHS: Record<BundledArticle['id'], Glyph> = {
  'severe-bleeding': Droplet,
  'aerial-rescue': LifeBuoy,
  'adult-cpr': HeartPulse,
  'power-line-contact': Zap,
  'before-you-climb': TreeDeciduous,
  'anchors-and-backup': Anchor,
  'chainsaw-basics': GEAR_GLYPHS.chainsaw,
  'cutting-in-the-tree': Trees,
  'shock-loading': Weight,
  'after-an-accident': ClipboardList,
  'what-to-wear': HardHat,
  'gear-checks': GEAR_GLYPHS.carabiner,
  'power-lines': UtilityPole,
  'public-and-drop-zones': TrafficCone,
  weather: CloudSun,
  'ground-and-machines': Mountain,
  wildlife: Bird,
};
