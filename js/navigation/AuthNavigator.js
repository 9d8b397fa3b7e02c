import {createStackNavigator} from '@react-navigation/stack';
import {AuthFlowProvider} from '../features/auth/AuthFlowContext';
import {EmailLinkScreen} from '../features/auth/EmailLinkScreen';
import {SignInScreen} from '../features/auth/SignInScreen';
import {SignUpScreen} from '../features/auth/SignUpScreen';
import {VerifyCodeScreen} from '../features/auth/VerifyCodeScreen';
import {VerifyLinkScreen} from '../features/auth/VerifyLinkScreen';
import {WelcomeScreen} from '../features/auth/WelcomeScreen';
import {PrivacyNoticeScreen} from '../features/privacy/PrivacyNoticeScreen';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createStackNavigator();

export function AuthNavigator() {
  return (
    <AuthFlowProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="VerifyLink" component={VerifyLinkScreen} />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      </Stack.Navigator>
    </AuthFlowProvider>
  );
}
