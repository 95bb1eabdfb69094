import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useAppTheme } from '../../../core/theme/appTheme';
import { ICON_STROKE_WIDTH, SPACE } from '../../../core/theme/metrics';
import { TEXT_STYLES } from '../../../core/theme/textStyles';
import type { SiteMapProps } from '../../nativeViews';

// Five decimal places of a degree are about one metre.
const DECIMAL_PLACE_COUNT = 5;

/** Shows the pin's position as text, in a build that cannot draw a map. */
export function SiteCoordinates({ coordinates }: SiteMapProps): ReactElement {
  const { palette } = useAppTheme();
  const positionText = [coordinates.latitude, coordinates.longitude]
    .map((degrees) => degrees.toFixed(DECIMAL_PLACE_COUNT))
    .join(', ');

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: palette.recessed }]}
    >
      <MapPin color={palette.primary} size={32} strokeWidth={ICON_STROKE_WIDTH} />
      <Text selectable style={[TEXT_STYLES.rowTitle, { color: palette.text }]}>
        {positionText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
