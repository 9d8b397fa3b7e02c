import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {RegistryNumber} from '../../components/clinics/ClinicIdentity';
import {ReviewBanner} from '../../components/clinics/ReviewBanner';
import {Row} from '../../components/layout';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState, ErrorState, LoadingState} from '../../components/states';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useIsOffline} from '../../session/SessionContext';
import {CodeCard} from './CodeCard';
import {useAppointmentCode} from './useAppointmentCode';

const ENDED_STATE_ICONS = {expired: 'timer-off-outline', cancelled: 'qrcode-remove'};

export function AppointmentCodeScreen({navigation}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const isLargeText = useIsLargeText();
  const isOffline = useIsOffline();
  const {
    code,
    state,
    remainingSeconds,
    loadError,
    reloadCode,
    actionError,
    runningAction,
    generateCode,
    cancelActiveCode,
  } = useAppointmentCode();
  const title = t('appointmentCode.title');

  if (!code) {
    return (
      <Screen title={title}>
        {loadError ? <ErrorState error={loadError} onRetry={reloadCode} /> : <LoadingState />}
      </Screen>
    );
  }

  // With large text, the instruction above the code would push it off the screen.
  const instruction = (
    <Text color="secondaryText" isCentered>
      {t('appointmentCode.instruction')}
    </Text>
  );
  const createProps = {
    icon: 'refresh',
    disabled: runningAction !== null,
    isLoading: runningAction === 'create',
    onPress: generateCode,
  };
  const footer = (
    <>
      <Notice tone="error" message={actionError && formatError(actionError)} />
      {state === 'active' ? (
        <Row isWrapping style={styles.actions}>
          <Button
            label={t('common.cancel')}
            aria-label={t('appointmentCode.cancel')}
            variant="text"
            disabled={runningAction !== null}
            isLoading={runningAction === 'cancel'}
            onPress={cancelActiveCode}
          />
          <Button label={t('appointmentCode.regenerate')} variant="outlined" {...createProps} />
        </Row>
      ) : (
        <Button
          label={t('appointmentCode.create')}
          variant={state === 'used' ? 'outlined' : 'filled'}
          {...createProps}
        />
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {state === 'active' ? (
        <>
          {isLargeText ? null : instruction}
          <Notice icon="cloud-off-outline" message={isOffline && t('appointmentCode.offline')} />
          <CodeCard code={code.code} remainingSeconds={remainingSeconds} />
          {isLargeText ? instruction : null}
          <Footnote icon="shield-lock-outline" message={t('clinicLinks.visibility')} />
        </>
      ) : null}
      {state === 'used' ? (
        <>
          <ReviewBanner />
          <EmptyState
            icon="check-circle-outline"
            title={t('appointmentCode.used.title', {clinicName: code.usedByClinic.name})}
            message={t('appointmentCode.used.message')}
          >
            <RegistryNumber value={code.usedByClinic.registryNumber} isCentered />
            <Button
              label={t('appointmentCode.used.unknownClinic')}
              variant="text"
              onPress={() => navigation.navigate('ClinicLinks')}
            />
          </EmptyState>
        </>
      ) : null}
      {state in ENDED_STATE_ICONS ? (
        <EmptyState
          icon={ENDED_STATE_ICONS[state]}
          title={t(`appointmentCode.${state}.title`)}
          message={t(`appointmentCode.${state}.message`)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'space-between'},
});
