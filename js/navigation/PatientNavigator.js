import {createStackNavigator} from '@react-navigation/stack';
import {ApplicationDetailScreen} from '../features/applications/ApplicationDetailScreen';
import {ApplicationFormScreen} from '../features/applications/ApplicationFormScreen';
import {AppointmentCodeScreen} from '../features/appointments/AppointmentCodeScreen';
import {ClinicLinksScreen} from '../features/appointments/ClinicLinksScreen';
import {PatientNoteScreen} from '../features/appointments/PatientNoteScreen';
import {RejectedItemsScreen} from '../features/appointments/RejectedItemsScreen';
import {ReviewScreen} from '../features/appointments/ReviewScreen';
import {FaceMapScreen} from '../features/faceMap/FaceMapScreen';
import {GuidelinesScreen} from '../features/guidelines/GuidelinesScreen';
import {VisitGuidelinesScreen} from '../features/guidelines/VisitGuidelinesScreen';
import {HomeProductDetailScreen} from '../features/homeProducts/HomeProductDetailScreen';
import {HomeProductFormScreen} from '../features/homeProducts/HomeProductFormScreen';
import {HomeProductScanScreen} from '../features/homeProducts/HomeProductScanScreen';
import {HomeProductsScreen} from '../features/homeProducts/HomeProductsScreen';
import {DataImportScreen} from '../features/privacy/DataImportScreen';
import {ProfileScreen} from '../features/profile/ProfileScreen';
import {RemindersScreen} from '../features/reminders/RemindersScreen';
import {useReminderNotifications} from '../features/reminders/useReminderNotifications';
import {RoutineScreen} from '../features/routine/RoutineScreen';
import {SummaryPdfScreen} from '../features/summary/SummaryPdfScreen';
import {SummaryScreen} from '../features/summary/SummaryScreen';
import {SyncStatusScreen} from '../features/syncStatus/SyncStatusScreen';
import {TimelineScreen} from '../features/timeline/TimelineScreen';
import {TimelineSearchScreen} from '../features/timeline/TimelineSearchScreen';
import {renderPhotoScreens} from './photoScreens';
import {renderSharedScreens} from './sharedScreens';
import {STACK_OPTIONS} from './stackOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();

const TABS = [
  {name: 'Timeline', component: TimelineScreen, iconName: 'timeline-text-outline'},
  {name: 'Routine', component: RoutineScreen, iconName: 'checkbox-marked-circle-outline'},
  {name: 'FaceMap', component: FaceMapScreen, iconName: 'face-recognition'},
  {name: 'Summary', component: SummaryScreen, iconName: 'book-open-outline'},
  {name: 'Profile', component: ProfileScreen, iconName: 'account-circle-outline'},
];

function PatientTabs() {
  useReminderNotifications();
  return <TabNavigator tabs={TABS} />;
}

export function PatientNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={PatientTabs} />
      <Stack.Screen name="TimelineSearch" component={TimelineSearchScreen} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
      <Stack.Screen name="SummaryPdf" component={SummaryPdfScreen} />
      <Stack.Screen name="AppointmentCode" component={AppointmentCodeScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="RejectedItems" component={RejectedItemsScreen} />
      <Stack.Screen name="PatientNote" component={PatientNoteScreen} />
      <Stack.Screen name="ClinicLinks" component={ClinicLinksScreen} />
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      <Stack.Screen name="VisitGuidelines" component={VisitGuidelinesScreen} />
      <Stack.Screen name="HomeProducts" component={HomeProductsScreen} />
      <Stack.Screen name="HomeProductDetail" component={HomeProductDetailScreen} />
      <Stack.Screen name="HomeProductForm" component={HomeProductFormScreen} />
      <Stack.Screen name="HomeProductScan" component={HomeProductScanScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="DataImport" component={DataImportScreen} />
      {renderPhotoScreens(Stack)}
      {renderSharedScreens(Stack)}
    </Stack.Navigator>
  );
}
