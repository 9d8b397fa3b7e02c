import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewItem} from '../../api/appointments';
import {ApplicationChanges} from '../../components/application/ApplicationChanges';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {Divider} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {SectionTitle} from '../../components/Section';
import {AnswerCard} from './AnswerCard';
import {useSyncedRequest} from './useSyncedRequest';

/** A confirmed or rejected item with what its pending correction would change. */
export function CorrectionCard({item, duplicates}) {
  const {t} = useTranslation();
  const sendSyncedRequest = useSyncedRequest();
  // The sheet covers the correction, so it closes when the clinic sends another version.
  const [decliningVersion, setDecliningVersion] = useState(null);
  const answerCorrection = (correctionStatus) =>
    sendSyncedRequest(
      (client) => reviewItem(client, item, {correctionStatus}),
      t(`review.correction.${correctionStatus}`),
    );

  return (
    <AnswerCard
      item={item}
      duplicates={duplicates}
      acceptLabel={t('review.correction.accept')}
      onAccept={() => answerCorrection('accepted')}
      onReject={() => setDecliningVersion(item.version)}
    >
      <Notice tone="primary" icon="file-compare" message={t(`review.correction.explanation.${item.status}`)} />
      <SectionTitle aria-level={3}>{t('review.correction.changes')}</SectionTitle>
      <ApplicationChanges before={item} after={item.correction} />
      <Divider />
      <SectionTitle aria-level={3}>{t('review.correction.result')}</SectionTitle>
      <ApplicationFacts application={{...item, ...item.correction}} />
      {decliningVersion === item.version ? (
        <ConfirmSheet
          title={t('review.correction.declineTitle')}
          message={t('review.correction.declineMessage')}
          confirmLabel={t('review.correction.decline')}
          onConfirm={() => answerCorrection('declined')}
          onDismiss={() => setDecliningVersion(null)}
        />
      ) : null}
    </AnswerCard>
  );
}
