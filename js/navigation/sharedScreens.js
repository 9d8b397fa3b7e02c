import {ChangePasswordScreen} from '../features/profile/ChangePasswordScreen';
import {EditNameScreen} from '../features/profile/EditNameScreen';

/** Returns the screens that both patients and clinics have. */
export function renderSharedScreens(Stack) {
  return (
    <>
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </>
  );
}
