import {createStackNavigator} from '@react-navigation/stack';
import {BatchSearchScreen} from '../features/clinic/BatchSearchScreen';
import {CorrectionScreen} from '../features/clinic/CorrectionScreen';
import {DraftItemScreen} from '../features/clinic/DraftItemScreen';
import {GuidelineFormScreen} from '../features/clinic/GuidelineFormScreen';
import {ReceptionScreen} from '../features/clinic/ReceptionScreen';
import {ScanCodeScreen} from '../features/clinic/ScanCodeScreen';
import {VisitScreen} from '../features/clinic/VisitScreen';
import {VisitsScreen} from '../features/clinic/VisitsScreen';
import {ProfileScreen} from '../features/profile/ProfileScreen';
import {renderSharedScreens} from './sharedScreens';
import {STACK_OPTIONS} from './stackOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();

const TABS = [
  {name: 'Reception', component: ReceptionScreen, iconName: 'qrcode-scan'},
  {name: 'ClinicVisits', component: VisitsScreen, iconName: 'clipboard-text-outline'},
  {name: 'Account', component: ProfileScreen, iconName: 'hospital-building'},
];

function ClinicTabs() {
  return <TabNavigator tabs={TABS} />;
}

export function ClinicNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ClinicTabs} />
      <Stack.Screen name="ScanAppointmentCode" component={ScanCodeScreen} />
      <Stack.Screen name="ClinicVisit" component={VisitScreen} />
      <Stack.Screen name="DraftItem" component={DraftItemScreen} />
      <Stack.Screen name="ItemCorrection" component={CorrectionScreen} />
      <Stack.Screen name="GuidelineForm" component={GuidelineFormScreen} />
      <Stack.Screen name="BatchSearch" component={BatchSearchScreen} />
      {renderSharedScreens(Stack)}
    </Stack.Navigator>
  );
}
