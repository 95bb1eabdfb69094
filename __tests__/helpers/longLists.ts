import { fireEventAsync, screen } from '@testing-library/react-native';

import { signUpMember } from './testAccounts';

// `setUpPhoneEnvironment.ts` gives FlashList this row height and a viewport of 30 rows.
const ROW_HEIGHT = 60;

/** A viewport of rows plus FlashList's buffer. */
export const MAX_MOUNTED_ROW_COUNT = 45;

/** Returns "`prefix` 1" to "`prefix` `count`". */
export function listNumberedNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function countRows(textPattern) {
  return screen.getAllByText(textPattern).length;
}

/** Scrolls the virtualised list that contains `visibleText`. */
export async function scrollToRow(visibleText, rowIndex) {
  await fireEventAsync.scroll(await screen.findByText(visibleText), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
}

/** Adds "Climber 1" to "Climber `count`" to the team of `owner`. "Climber 9" sorts last. */
export function signUpClimbers(server, owner, count) {
  return Promise.all(
    listNumberedNames('Climber', count).map((displayName) =>
      signUpMember(server, owner, { displayName }),
    ),
  );
}
