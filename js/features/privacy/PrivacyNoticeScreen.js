import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchController} from '../../api/privacy';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/layout';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {LoadingState} from '../../components/states';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsOffline, useSession, useSessionManager} from '../../session/SessionContext';

function ConsentCard({user}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const details = {
    date: formatDate(user.consentedAt, 'numeric'),
    time: formatDate(user.consentedAt, 'time'),
    version: user.consentVersion,
  };
  return (
    <Card isHighlighted>
      <Text>{t(`auth.consent.${user.role}`)}</Text>
      <Footnote icon="check-circle-outline" message={t('privacy.consentGiven', details)} />
    </Card>
  );
}

/** The controller is a server setting. This uses no react-query, because only a session has a query client. */
function ControllerDetails() {
  const {t} = useTranslation();
  const {publicClient} = useSessionManager();
  const isOffline = useIsOffline();
  const [controller, setController] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isOffline && !hasFailed) {
      fetchController(publicClient).then(setController, () => setHasFailed(true));
    }
  }, [publicClient, isOffline, hasFailed]);

  if (controller) {
    return (
      <Column gap="tiny">
        <Text variant="cardTitle">{controller.controllerName}</Text>
        <Text selectable>{controller.controllerContact}</Text>
      </Column>
    );
  }
  if (!isOffline && !hasFailed) {
    return <LoadingState />;
  }
  return (
    <>
      <Footnote icon="cloud-off-outline" message={t('privacy.controllerUnavailable')} />
      {hasFailed ? <Button label={t('common.retry')} variant="text" onPress={() => setHasFailed(false)} /> : null}
    </>
  );
}

/** Also opens before sign-up, when there is no session. */
export function PrivacyNoticeScreen({navigation}) {
  const {t} = useTranslation();
  const user = useSession()?.user;
  const sections = Object.values(t('privacy.notice.sections', {returnObjects: true}));
  return (
    <Screen title={t('privacy.notice.title')}>
      <Text color="secondaryText">{t('privacy.notice.summary')}</Text>
      {user ? (
        <Section title={t('privacy.consentTitle')}>
          <ConsentCard user={user} />
        </Section>
      ) : null}
      {sections.map(({title, paragraphs}) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('privacy.notice.controllerTitle')}>
        <Card>
          <ControllerDetails />
        </Card>
      </Section>
      <Footnote message={t('privacy.notice.version')} />
      <Button label={t('privacy.closeNotice')} variant="outlined" onPress={navigation.goBack} />
    </Screen>
  );
}
