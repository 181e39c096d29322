import { MIN_PASSWORD_LENGTH } from '@eightcount/domain/accountLimits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

/** `isNew` shows the length requirement, and lets the password manager suggest a password. */
export function FormPasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const password = String(useWatch({ control: props.control, name: props.name }) ?? '');
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      helper={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      isHelperSatisfied={isNew && [...password].length >= MIN_PASSWORD_LENGTH}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
