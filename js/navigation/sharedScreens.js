import {AccountDeletionScreen} from '../features/privacy/AccountDeletionScreen';
import {DataExportScreen} from '../features/privacy/DataExportScreen';
import {PrivacyNoticeScreen} from '../features/privacy/PrivacyNoticeScreen';
import {ChangePasswordScreen} from '../features/profile/ChangePasswordScreen';
import {EditNameScreen} from '../features/profile/EditNameScreen';
import {ProductScanScreen} from '../features/registry/ProductScanScreen';
import {ProductSearchScreen} from '../features/registry/ProductSearchScreen';

/** Returns the screens that both patients and clinics have. */
export function renderSharedScreens(Stack) {
  return (
    <>
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
      <Stack.Screen name="ProductSearch" component={ProductSearchScreen} />
      <Stack.Screen name="ProductScan" component={ProductScanScreen} />
    </>
  );
}
