import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { PasswordField } from '../../components/form/PasswordField';
import {
  createFailureHandler,
  FieldGroup,
  FormErrorNotice,
} from '../../components/form/requestForm';
import { useAppForm } from '../../components/form/useAppForm';
import { TreeDrawing } from '../../components/icons/TreeDrawing';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useApiRequest } from '../../components/useApiRequest';
import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import { emailSchema, loginRequestSchema } from '../../domain/api/accountSchemas';
import { useSessionState } from '../../sync/sessionHooks';
import { EmailField } from './EmailField';

// In dp. Below this height, the full-size drawing pushes the sign-up button out of view.
const MIN_FULL_LAYOUT_HEIGHT = 780;
// In dp. Below this height, the small drawing pushes "Forgot password?" out of view.
const MIN_DRAWING_LAYOUT_HEIGHT = 660;

const signInFormSchema = v.object({
  email: emailSchema,
  password: v.pipe(loginRequestSchema.entries.password, v.nonEmpty('Enter your password')),
});

function SignInHeader({ isSessionExpired }: { isSessionExpired: boolean }): ReactNode {
  const { palette } = useAppTheme();
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHT || isSessionExpired;
  return (
    <>
      <View style={styles.brand}>
        {height >= MIN_DRAWING_LAYOUT_HEIGHT && <TreeDrawing width={isCompact ? 110 : undefined} />}
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.2}>
          Throwline
        </AppText>
        <AppText color={palette.secondaryText} isCentered>
          Jobs, gear and safety for tree crews.{'\n'}With or without signal.
        </AppText>
      </View>
      {isSessionExpired && (
        <Notice
          tone="warning"
          title="You’ve been signed out"
          message="Any unsent changes are kept on this phone. Sign in again, with an emailed link if your password no longer works."
        />
      )}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const startSession = useSessionState((state) => state.startSession);
  const accessLoss = useSessionState((state) => state.accessLoss);
  const form = useAppForm(signInFormSchema, { email: accessLoss?.email ?? '', password: '' });
  const loginRequest = useApiRequest();
  const linkRequest = useApiRequest();
  const onFailure = createFailureHandler(form, { invalid_credentials: 'password' });

  const submitCredentials = form.handleSubmit((credentials) =>
    loginRequest.sendRequest((api) => api.logIn(credentials), {
      onSuccess: startSession,
      onFailure,
    }),
  );

  async function requestLink(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email'))) return;
    const email = v.parse(emailSchema, form.getValues('email'));
    await linkRequest.sendRequest((api) => api.requestSignInLink(email), {
      onSuccess: () => router.navigate({ pathname: '/sign-in-link', params: { email } }),
      onFailure,
    });
  }

  function navigateWithEmail(pathname: '/sign-up' | '/forgot-password'): void {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <Screen title={null}>
      <View style={styles.content}>
        <SignInHeader isSessionExpired={accessLoss?.reason === 'unauthenticated'} />
        <FieldGroup>
          <EmailField control={form.control} name="email" />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={() => submitCredentials()}
          />
        </FieldGroup>
        <FormErrorNotice control={form.control} />
        <View style={styles.buttons}>
          <Button label="Sign in" isBusy={loginRequest.isPending} onPress={submitCredentials} />
          <Button
            label="Email me a sign-in link"
            variant="outlined"
            glyph={Mail}
            isBusy={linkRequest.isPending}
            onPress={requestLink}
          />
          <Columns minColumnWidth={160}>
            <Button
              label="Create an account"
              variant="text"
              size="standard"
              onPress={() => navigateWithEmail('/sign-up')}
            />
            <Button
              label="Forgot password?"
              variant="text"
              size="standard"
              onPress={() => navigateWithEmail('/forgot-password')}
            />
          </Columns>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  brand: { alignItems: 'center', paddingBottom: SPACE.sm },
  buttons: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
