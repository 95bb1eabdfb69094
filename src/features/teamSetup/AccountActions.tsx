import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { SPACE } from '../../core/theme/metrics';
import { useActiveSession, useSessionState } from '../../sync/sessionHooks';
import { useAccountDeletion } from '../account';

export function AccountActions(): ReactNode {
  const { email } = useActiveSession().session;
  const signOut = useSessionState((state) => state.signOut);
  const { isDeleting, deleteAccount } = useAccountDeletion();
  return (
    <View style={styles.actions}>
      <AppText variant="secondary" isCentered>
        Signed in as {email}
      </AppText>
      <Columns minColumnWidth={160}>
        <Button label="Sign out" variant="text" size="standard" onPress={signOut} />
        <Button
          label="Delete my account"
          variant="text"
          size="standard"
          isBusy={isDeleting}
          onPress={() => deleteAccount()}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: SPACE.lg } });
