import Droplet from 'lucide-react-native/icons/droplet';

import type { Glyph } from '../../components/icons/Icon';
import type { BundledArticle } from './articleCatalog';

export const ARTICLE_GLYPHS: Record<BundledArticle['id'], Glyph> = { 'severe-bleeding': Droplet };
