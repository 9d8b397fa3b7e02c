import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {setLinkRevoked} from '../../api/appointments';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ClinicIdentity} from '../../components/clinics/ClinicIdentity';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/layout';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {Tag} from '../../components/Tag';
import {useFormatter} from '../../components/useFormatter';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useRecords} from '../../session/storeHooks';
import {useSyncedRequest} from './useSyncedRequest';

function ClinicLinkCard({link}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const sendSyncedRequest = useSyncedRequest();
  const [requestedAction, setRequestedAction] = useState(null);
  const {clinicId, clinicName, createdAt, revokedAt} = link;
  const action = revokedAt ? 'allow' : 'revoke';

  function confirmAction() {
    return sendSyncedRequest(
      (client) => setLinkRevoked(client, clinicId, requestedAction === 'revoke'),
      t(`clinicLinks.${requestedAction}.done`),
    );
  }

  return (
    <Card role="group" aria-label={clinicName}>
      <ClinicIdentity record={link} />
      <Row gap="small" isWrapping>
        <Tag
          tone={revokedAt ? 'neutral' : 'primary'}
          icon={revokedAt ? 'link-variant-off' : 'link-variant'}
          label={t(revokedAt ? 'clinicLinks.revokedAt' : 'clinicLinks.linkedAt', {
            date: formatDate(revokedAt ?? createdAt, 'short'),
          })}
        />
        <Button
          label={t(`clinicLinks.${action}.button`)}
          variant={revokedAt ? 'text' : 'dangerText'}
          isCompact
          style={styles.actionButton}
          onPress={() => setRequestedAction(action)}
        />
      </Row>
      {requestedAction ? (
        <ConfirmSheet
          title={t(`clinicLinks.${requestedAction}.title`)}
          message={t(`clinicLinks.${requestedAction}.message`, {clinicName})}
          confirmLabel={t(`clinicLinks.${requestedAction}.confirm`)}
          isDestructive={requestedAction === 'revoke'}
          onConfirm={confirmAction}
          onDismiss={() => setRequestedAction(null)}
        />
      ) : null}
    </Card>
  );
}

export function ClinicLinksScreen({navigation}) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const links = [...useRecords('clinicLinks')].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return (
    <Screen title={t('clinicLinks.title')} refreshControl={refreshControl}>
      {links.map((link) => (
        <ClinicLinkCard key={link.id} link={link} />
      ))}
      {links.length > 0 ? (
        <Footnote icon="shield-lock-outline" message={t('clinicLinks.visibility')} />
      ) : (
        <EmptyState
          icon="hospital-building"
          title={t('clinicLinks.emptyTitle')}
          message={t('clinicLinks.emptyMessage')}
        >
          <Button
            label={t('appointmentCode.open')}
            icon="qrcode"
            onPress={() => navigation.navigate('AppointmentCode')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionButton: {marginLeft: 'auto', paddingHorizontal: 0},
});
