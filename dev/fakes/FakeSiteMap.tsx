import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { SiteMapProps } from '../../src/services/nativeViews';

// About 11 m.
const PIN_STEP_DEGREES = 0.0001;

const LIGHT_COLORS = {
  land: '#EDEADC',
  woodland: '#CFE0C3',
  water: '#B5D3DF',
  road: '#FFFFFF',
  building: '#D9D2BD',
};
const DARK_COLORS = {
  land: '#222A25',
  woodland: '#27402F',
  water: '#25414F',
  road: '#4A534C',
  building: '#353D37',
};

const WOODLAND_PATH =
  'M0 60Q80 40 120 110T70 200 0 190ZM170 150Q220 110 270 140T240 215 170 150ZM280 290Q350 250 400 280V400H300Q240 350 280 290Z';
const RIVER_PATH = 'M330 -10C290 80 370 150 320 220S170 290 150 410';
const ROADS_PATH = 'M-10 255Q140 215 230 235T410 170M150 -10Q125 120 145 228L95 410M140 105L410 60';
const BUILDINGS_PATH =
  'M96 200h26v18h-26zM160 243h30v18h-30zM200 246h20v16h-20zM60 252h32v18h-32zM165 66h28v20h-28zM355 205h28v18h-28z';
const PIN_PATH = 'M200 208c-9-13-17-21-17-31a17 17 0 0 1 34 0c0 10-8 18-17 31z';

/** Draws the same map for any coordinates. A press moves the pin north by `PIN_STEP_DEGREES`. */
export function FakeSiteMap({ coordinates, onMovePin }: SiteMapProps): ReactElement {
  const theme = useTheme();
  const colors = theme.dark ? DARK_COLORS : LIGHT_COLORS;
  const { latitude, longitude } = coordinates;
  const label = `Map with a pin at ${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

  return (
    <View style={styles.map}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          <Rect width={400} height={400} fill={colors.land} />
          <Path d={WOODLAND_PATH} fill={colors.woodland} />
          <G fill="none">
            <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={16} />
            <Path d={ROADS_PATH} stroke={colors.road} strokeWidth={9} />
          </G>
          <Path d={BUILDINGS_PATH} fill={colors.building} />
          <Ellipse cx={200} cy={208} rx={9} ry={3} opacity={0.25} />
          <Path d={PIN_PATH} fill={theme.colors.primary} />
          <Circle cx={200} cy={177} r={6} fill={theme.colors.onPrimary} />
        </Svg>
      </View>
      {onMovePin !== undefined && (
        <Pressable
          role="button"
          aria-label="Move the pin north"
          style={StyleSheet.absoluteFill}
          onPress={() => onMovePin({ latitude: latitude + PIN_STEP_DEGREES, longitude })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
