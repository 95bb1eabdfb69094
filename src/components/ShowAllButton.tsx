import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';

import { Button } from './Button';

interface ShowAllButtonProps {
  /** Names the list for screen readers. */
  title: string;
  itemCount: number;
  onPress: () => void;
}

export function ShowAllButton({ title, itemCount, onPress }: ShowAllButtonProps): ReactNode {
  return (
    <Button
      label={`Show all ${itemCount}`}
      accessibilityLabel={`Show all ${itemCount}: ${title}`}
      glyph={List}
      variant="text"
      size="standard"
      onPress={onPress}
    />
  );
}
