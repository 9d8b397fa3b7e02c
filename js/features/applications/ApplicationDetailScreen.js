import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {ApplicationHeading} from '../../components/application/ApplicationHeading';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {RegistryNumber} from '../../components/clinics/ClinicIdentity';
import {ClinicItemRows} from '../../components/clinics/ClinicItemRows';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FaceDiagram, markRegions} from '../../components/face/FaceDiagram';
import {Footnote} from '../../components/Notice';
import {PhotoDeletionNotice} from '../../components/photos/PhotoDeletionNotice';
import {PhotoSection} from '../../components/photos/PhotoSection';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {FACE_REGION_IDS, FACE_VIEWS} from '../../domain/regions';
import {useSession} from '../../session/SessionContext';
import {useRecord} from '../../session/storeHooks';

function TreatedRegions({regionIds}) {
  const {listRegionLabels} = useFormatter();
  if (!regionIds.some((id) => FACE_REGION_IDS.includes(id))) {
    return null;
  }
  return (
    <Card accessible role="img" aria-label={listRegionLabels(regionIds).join(', ')} style={styles.faces}>
      {FACE_VIEWS.map((view) => (
        <FaceDiagram
          key={view}
          view={view}
          height={view === 'front' ? 150 : 96}
          levels={markRegions(regionIds)}
          isMinimal
        />
      ))}
    </Card>
  );
}

export function ApplicationDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();
  const {id} = route.params;
  const application = useRecord('applications', id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (!application) {
    return (
      <Screen title={t('application.detailTitle')}>
        <EmptyState
          icon="delete-outline"
          title={t('application.missingTitle')}
          message={t('application.missingMessage')}
        />
      </Screen>
    );
  }

  async function deleteApplication() {
    await store.deleteRecord('applications', id);
    showToast(t('application.deleted'));
    navigation.goBack();
  }

  const isClinicItem = application.source === 'clinic';
  const editButton = (
    <Button
      label={t('common.edit')}
      icon="pencil-outline"
      onPress={() => navigation.navigate('ApplicationForm', {id})}
    />
  );
  return (
    <Screen title={t('application.detailTitle')} footer={isClinicItem ? null : editButton}>
      <Card>
        <ApplicationHeading application={application} />
        <Divider />
        <ApplicationFacts application={application} />
        <Divider />
        <Footnote
          icon={isClinicItem ? 'hospital-building' : 'account-outline'}
          message={
            isClinicItem
              ? t('application.recordedByClinic', {clinicName: application.clinicName})
              : t('application.recordedBySelf')
          }
        />
        {isClinicItem ? <RegistryNumber value={application.clinicRegistryNumber} /> : null}
      </Card>
      <ClinicItemRows application={application} />
      <TreatedRegions regionIds={application.regionIds} />
      {application.status === 'confirmed' ? <PhotoSection applicationId={id} /> : null}
      <Button
        label={t('application.delete')}
        icon="delete-outline"
        variant="dangerText"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion ? (
        <ConfirmSheet
          title={t('application.deleteTitle')}
          message={t(isClinicItem ? 'application.deleteClinicItemMessage' : 'application.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteApplication}
          onDismiss={() => setIsConfirmingDeletion(false)}
        >
          <PhotoDeletionNotice applicationId={id} />
        </ConfirmSheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  faces: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: 0,
    paddingBottom: 0,
    overflow: 'hidden',
  },
});
