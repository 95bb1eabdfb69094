import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { goBack } from './goBack';
import { Screen } from './Screen';

/** Shown in place of a record's screen when the record is gone. `title` is a noun, such as "Job". */
export function DeletedRecordScreen({ title }: { title: string }): ReactNode {
  // After the user's own delete, the screen is only visible while it slides away.
  const isFocused = useIsFocused();
  return (
    <Screen title={title} footer={isFocused && <Button label="Go back" onPress={goBack} />}>
      {isFocused && (
        <EmptyState
          title={`This ${title.toLowerCase()} is gone`}
          message="It was deleted, most likely on another phone."
        />
      )}
    </Screen>
  );
}
