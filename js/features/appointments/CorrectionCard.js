import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewItem} from '../../api/appointments';
import {ApplicationChanges} from '../../components/application/ApplicationChanges';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {SectionTitle} from '../../components/Section';
import {ItemCard} from './ItemCard';
import {useSyncedRequest} from './useSyncedRequest';

/** A confirmed or rejected item with what its pending correction would change. */
export function CorrectionCard({item}) {
  const {t} = useTranslation();
  const send = useSyncedRequest();
  // The sheet covers the correction, so it closes when the clinic sends another version.
  const [askedVersion, setAskedVersion] = useState(null);
  const answerCorrection = (correctionStatus) =>
    send((client) => reviewItem(client, item, {correctionStatus}), t(`review.correction.${correctionStatus}`));
  const acceptance = useMutation({mutationFn: () => answerCorrection('accepted')});

  const actions = (
    <>
      <Button
        label={t('review.reject')}
        variant="outlined"
        isCompact
        disabled={acceptance.isPending}
        onPress={() => setAskedVersion(item.version)}
      />
      <Button
        label={t('review.correction.accept')}
        isCompact
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
    </>
  );
  return (
    <ItemCard item={item} error={acceptance.error} actions={actions}>
      <Notice tone="primary" icon="file-compare" message={t(`review.correction.explanation.${item.status}`)} />
      <SectionTitle aria-level={3}>{t('review.correction.changes')}</SectionTitle>
      <ApplicationChanges before={item} after={item.correction} />
      <Divider />
      <SectionTitle aria-level={3}>{t('review.correction.result')}</SectionTitle>
      <ApplicationFacts application={{...item, ...item.correction}} />
      {askedVersion === item.version ? (
        <ConfirmSheet
          title={t('review.correction.declineTitle')}
          message={t('review.correction.declineMessage')}
          confirmLabel={t('review.correction.decline')}
          onConfirm={() => answerCorrection('declined')}
          onDismiss={() => setAskedVersion(null)}
        />
      ) : null}
    </ItemCard>
  );
}
