import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../components/Button';
import {FaceIllustration} from '../../components/face/FaceIllustration';
import {EmptyState, LoadingState} from '../../components/states';
import {useHasPulled, useIsFirstPullPending} from '../../session/storeHooks';

/** Tells an account without applications from one whose applications have not arrived yet. */
export function EmptyTimeline({onAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const hasPulled = useHasPulled();
  const isFirstPullPending = useIsFirstPullPending();

  if (isFirstPullPending) {
    return <LoadingState message={t('timeline.loading')} />;
  }
  return (
    <EmptyState
      illustration={<FaceIllustration size={Math.min(220, height / 4)} />}
      title={t(hasPulled ? 'timeline.emptyTitle' : 'timeline.notLoadedTitle')}
      message={t(hasPulled ? 'timeline.emptyMessage' : 'timeline.notLoadedMessage')}
    >
      <Button label={t('timeline.addFirst')} icon="plus" onPress={onAdd} />
      <Button
        label={t('appointmentCode.open')}
        icon="qrcode"
        variant="text"
        onPress={() => navigation.navigate('AppointmentCode')}
      />
    </EmptyState>
  );
}
