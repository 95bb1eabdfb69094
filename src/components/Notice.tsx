import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE } from '../core/theme/metrics';
import type { Tone } from '../core/theme/palette';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type Glyph } from './icons/Icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  glyph?: Glyph;
  action?: { label: string; onPress: () => void } | false;
}

/** A tinted banner inside a screen: a hint, a warning or an error, with an optional `action`. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  glyph,
  action,
}: NoticeProps): ReactNode {
  const { text, fill } = useAppTheme().palette.tones[tone];
  const isWarning = tone !== 'neutral' && tone !== 'ok';
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.content}>
        <Icon glyph={glyph ?? (isWarning ? TriangleAlert : Info)} color={text} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText variant="rowTitle" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="emphasis" tone={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="card" size="standard" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, gap: SPACE.md, borderRadius: RADIUS.control },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
