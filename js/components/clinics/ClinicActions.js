import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectUnreadGuidelines} from '../../domain/guidelines';
import {useRecords} from '../../session/storeHooks';
import {IconButton} from '../IconButton';

/** The header buttons that open the guidelines and the appointment code. */
export function ClinicActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = selectUnreadGuidelines(useRecords('guidelines')).length;
  return (
    <>
      <IconButton
        icon="message-text-outline"
        label={t('guidelines.buttonLabel', {count: unreadCount})}
        hasBadge={unreadCount > 0}
        isOutlined
        onPress={() => navigation.navigate('Guidelines')}
      />
      <IconButton
        icon="qrcode"
        label={t('appointmentCode.title')}
        isOutlined
        onPress={() => navigation.navigate('AppointmentCode')}
      />
    </>
  );
}
