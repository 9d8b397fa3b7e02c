import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestDeletion} from '../../api/privacy';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useIsOffline, useSession, useSessionManager} from '../../session/SessionContext';
import {OfflineNotice} from './OfflineNotice';

export function AccountDeletionScreen({navigation}) {
  const {t} = useTranslation();
  const {user, client} = useSession();
  const {endSession} = useSessionManager();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const effectIcons = {blocked: 'lock-outline', erased: 'delete-clock-outline', [user.role]: 'hospital-building'};

  async function deleteAccount() {
    await requestDeletion(client);
    await endSession('deleted');
  }

  const footer = (
    <Button
      label={t('privacy.deletion.request')}
      variant="danger"
      disabled={isOffline}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('privacy.deletion.title')} footer={footer}>
      <OfflineNotice />
      <Section title={t('privacy.deletion.beforeSection')}>
        <ListCard>
          <ListRow
            icon="tray-arrow-up"
            title={t('privacy.export.title')}
            description={t('privacy.deletion.exportHint')}
            onPress={() => navigation.navigate('DataExport')}
          />
        </ListCard>
      </Section>
      <Section title={t('privacy.deletion.effectsSection')}>
        <ListCard>
          {Object.entries(effectIcons).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.deletion.effects.${name}.title`)}
              description={t(`privacy.deletion.effects.${name}.message`)}
            />
          ))}
        </ListCard>
      </Section>
      {isConfirming ? (
        <ConfirmSheet
          title={t('privacy.deletion.confirmTitle')}
          message={t('privacy.deletion.confirmMessage', {email: user.email})}
          confirmLabel={t('privacy.deletion.confirm')}
          onConfirm={deleteAccount}
          onDismiss={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
