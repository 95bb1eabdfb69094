import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppServices } from '../appServices';
import { logError } from './errorLog';

export const setSystemAppearance: AppServices['setSystemAppearance'] = (appearance, pageColor) => {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(pageColor).catch(logError);
};
