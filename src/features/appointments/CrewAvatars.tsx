import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { SPACE } from '../../core/theme/metrics';
import { useTable } from '../../sync/workspaceHooks';
import { listMemberNames } from './crew';

const MAX_AVATAR_COUNT = 2;

export function CrewAvatars({ memberIds }: { memberIds: readonly string[] }): ReactNode {
  const names = listMemberNames(useTable('member'), memberIds);
  if (names.length === 0) return null;

  const overflowCount = names.length - MAX_AVATAR_COUNT;
  return (
    <View accessible role="img" aria-label={`Crew: ${names.join(', ')}`} style={styles.avatars}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar key={index} name={name} isDecorative />
      ))}
      {overflowCount > 0 && <AppText variant="caption">+{overflowCount}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
