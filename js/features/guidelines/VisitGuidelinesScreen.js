import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ClinicIdentity} from '../../components/clinics/ClinicIdentity';
import {Fill, Row} from '../../components/layout';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useRefreshControl} from '../../components/useRefreshControl';
import {selectGuidelines, selectUnreadGuidelines} from '../../domain/guidelines';
import {useSession} from '../../session/SessionContext';
import {useRecords} from '../../session/storeHooks';

function GuidelineCard({guideline: {body, sentAt}, isNew}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="caption" color="secondaryText">
            {t('guidelines.sentAt', {date: formatDate(sentAt, 'short'), time: formatDate(sentAt, 'time')})}
          </Text>
        </Fill>
        {isNew ? <Tag tone="primary" label={t('guidelines.new')} /> : null}
      </Row>
      <Text selectable>{body}</Text>
    </Card>
  );
}

/** Opening the screen marks its guidelines as read. One that arrives later stays unread, since nobody may be looking. */
export function VisitGuidelinesScreen({route}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const {formatError} = useFormatter();
  const refreshControl = useRefreshControl();
  const guidelines = selectGuidelines(useRecords('guidelines'), route.params.visitId);
  const [openedIds] = useState(() => selectUnreadGuidelines(guidelines).map(({id}) => id));
  const [saveError, setSaveError] = useState(null);

  useEffect(() => {
    const readAt = new Date().toISOString();
    store.saveRecords(openedIds.map((id) => ({collection: 'guidelines', record: {id, readAt}}))).catch(setSaveError);
  }, [store, openedIds]);

  return (
    <Screen title={t('guidelines.title')} refreshControl={refreshControl}>
      {guidelines.length > 0 ? <ClinicIdentity record={guidelines[0]} /> : null}
      <Notice tone="error" message={saveError && formatError(saveError)} />
      {guidelines.map((guideline) => (
        <GuidelineCard
          key={guideline.id}
          guideline={guideline}
          isNew={!guideline.readAt || openedIds.includes(guideline.id)}
        />
      ))}
      <Footnote message={t('guidelines.footnote')} />
    </Screen>
  );
}
