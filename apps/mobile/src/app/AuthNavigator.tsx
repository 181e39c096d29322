import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ChallengeProvider } from '../features/auth/ChallengeProvider';
import { CodeScreen } from '../features/auth/CodeScreen';
import { CreateAccountScreen } from '../features/auth/CreateAccountScreen';
import { RequestCodeScreen } from '../features/auth/RequestCodeScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { RoleAndNameScreen } from '../features/auth/RoleAndNameScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import type { StackParams } from '../navigation/params';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

/** The screens before an account has a role. */
export function AuthNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <ChallengeProvider>
      <Stack.Navigator screenOptions={useStackOptions()}>
        {isSignedIn ? (
          <Stack.Screen name="RoleAndName" component={RoleAndNameScreen} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </ChallengeProvider>
  );
}
