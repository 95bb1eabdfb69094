import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '../../domain/limits';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** `isNew` states the minimum length and lets a password manager suggest a value. */
export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: TextFieldProps<Input, Output> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      kind="password"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          glyph={isVisible ? EyeOff : Eye}
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
