import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { SIGNATURE_VIEW_BOX } from '../../domain/records/assessment';
import { SIGNATURE_ASPECT_RATIO, SignatureDrawing } from './SignatureDrawing';
import { convertToViewBox, extendStroke, startStroke } from './signaturePath';

interface SignaturePadProps {
  path: string;
  hasError: boolean;
  /** Takes an updater, because several touch events can arrive between two renders. */
  onChange: (updatePath: (path: string) => string) => void;
}

export function SignaturePad({ path, hasError, onChange }: SignaturePadProps): ReactNode {
  const { palette } = useAppTheme();
  const [padWidth, setPadWidth] = useState(SIGNATURE_VIEW_BOX.width);
  const borderColor = hasError ? palette.tones.danger.text : palette.outline;

  // With no minimum distance, the pan activates before the scroll view can claim the touch.
  const panGesture = Gesture.Pan()
    .withTestId('signature-pad')
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin((touch) =>
      onChange((currentPath) => startStroke(currentPath, convertToViewBox(touch, padWidth))),
    )
    .onUpdate((touch) =>
      onChange((currentPath) => extendStroke(currentPath, convertToViewBox(touch, padWidth))),
    );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        style={[styles.pad, { backgroundColor: palette.surface, borderColor }]}
      >
        <View style={[styles.baseline, { borderColor: palette.border }]}>
          <AppText variant="caption">Sign with your finger</AppText>
        </View>
        <SignatureDrawing path={path} strokeWidth={4} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  baseline: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
  },
});
