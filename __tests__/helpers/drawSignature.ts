import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Draws one stroke from (10, 20) to (90, 80). */
export async function drawSignature() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { x: 10, y: 20 },
      { x: 90, y: 80 },
    ]),
  );
}
