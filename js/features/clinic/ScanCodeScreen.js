import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {QR_CODE_FORMATS, ScannerView} from '../../components/ScannerView';
import {Screen} from '../../components/Screen';
import {parseAppointmentLink} from '../../domain/appointmentCodeEntry';
import {RedemptionNotices} from './RedemptionNotices';
import {useCodeRedemption} from './useCodeRedemption';

export function ScanCodeScreen({navigation}) {
  const {t} = useTranslation();
  const redemption = useCodeRedemption({onRedeemed: (visitId) => navigation.replace('ClinicVisit', {visitId})});

  function handleScan({value}) {
    const code = parseAppointmentLink(value);
    if (code) {
      redemption.submitCode(code);
    } else {
      redemption.setErrorMessage(t('clinic.code.foreignQrCode'));
    }
  }

  return (
    <Screen title={t('clinic.code.scanTitle')}>
      <ScannerView
        formats={QR_CODE_FORMATS}
        hint={t(redemption.isRedeeming ? 'clinic.code.checking' : 'clinic.code.scanHint')}
        isPaused={redemption.isBlocked}
        onScan={handleScan}
      >
        <RedemptionNotices redemption={redemption} />
        <Button label={t('clinic.code.type')} icon="keyboard-outline" variant="outlined" onPress={navigation.goBack} />
      </ScannerView>
    </Screen>
  );
}
