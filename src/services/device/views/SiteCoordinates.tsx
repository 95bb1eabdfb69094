import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatCoordinates } from '../../../core/text';
import { useAppTheme } from '../../../core/theme/appTheme';
import { ICON_STROKE_WIDTH, SPACE } from '../../../core/theme/metrics';
import { TEXT_STYLES } from '../../../core/theme/textStyles';
import type { SiteMapProps } from '../../nativeViews';

/** Shows the pin's position as text, in a build that cannot draw a map. */
export function SiteCoordinates({ coordinates }: SiteMapProps): ReactElement {
  const { palette } = useAppTheme();

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: palette.recessed }]}
    >
      <MapPin color={palette.primary} size={32} strokeWidth={ICON_STROKE_WIDTH} />
      <Text selectable style={[TEXT_STYLES.rowTitle, { color: palette.text }]}>
        {formatCoordinates(coordinates.latitude, coordinates.longitude)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
