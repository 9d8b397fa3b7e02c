import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRecord} from '../../session/storeHooks';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';

/** Nobody verifies a clinic's name and registry number, so every screen that shows them says who stated them. */
export function RegistryNumber({value, isCentered = false}) {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="secondaryText" isCentered={isCentered}>
      <Text variant="caption" color="secondaryText" isMono>
        {value}
      </Text>
      {` · ${t('clinicLinks.statedByClinic')}`}
    </Text>
  );
}

/** Names the clinic of `record`, and the date of its visit when it has one. */
export function ClinicIdentity({record: {clinicName, clinicRegistryNumber, visitId}}) {
  const {formatDate} = useFormatter();
  const visit = useRecord('visits', visitId);
  // No-break spaces keep the date on one line.
  const dateText = visit && formatDate(visit.createdAt, 'short').replace(/ /g, '\u00a0');
  return (
    <View>
      <Text role="heading" aria-level={2} variant="cardTitle">
        {visit ? `${clinicName}\u00a0· ${dateText}` : clinicName}
      </Text>
      <RegistryNumber value={clinicRegistryNumber} />
    </View>
  );
}
