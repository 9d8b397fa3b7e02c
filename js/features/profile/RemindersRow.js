import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {selectActiveReminders} from '../../domain/reminders';
import {useNotificationPermission, useReminders} from '../../session/reminderHooks';

export function RemindersRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const times = selectActiveReminders(useReminders()).map(({time}) => time);
  const {hasPermission} = useNotificationPermission();
  const isBlocked = hasPermission === false && times.length > 0;
  return (
    <ListRow
      icon={isBlocked ? 'bell-off-outline' : 'bell-outline'}
      title={t('reminders.title')}
      description={isBlocked ? t('reminders.blocked') : times.join(' · ') || t('reminders.none')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
