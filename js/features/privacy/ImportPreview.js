import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Footnote, Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {useFormatter} from '../../components/useFormatter';

const COUNT_ICONS = {
  applications: 'needle',
  homeProducts: 'lotion-outline',
  routineChecks: 'check-circle-outline',
  existing: 'content-duplicate',
  unconfirmed: 'hospital-building',
  photos: 'image-off-outline',
};

/** Lists the non-zero `counts`, whose keys are those of COUNT_ICONS. It renders nothing when there is none. */
function CountSection({title, counts}) {
  const {t} = useTranslation();
  const entries = Object.entries(counts).filter(([, count]) => count > 0);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {entries.map(([name, count]) => (
          <ListRow key={name} icon={COUNT_ICONS[name]} title={t(`privacy.import.counts.${name}`, {count})} />
        ))}
      </ListCard>
    </Section>
  );
}

/** `plan` is a result of `planImport`. */
export function ImportPreview({fileName, exportedAt, plan}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const addedCounts = Object.fromEntries(Object.entries(plan.records).map(([name, records]) => [name, records.length]));
  return (
    <>
      <ListCard>
        <ListRow
          icon="file-document-outline"
          title={fileName}
          description={t('privacy.import.exportedAt', {date: formatDate(exportedAt, 'numeric')})}
        />
      </ListCard>
      <Notice message={plan.addedCount === 0 && t('privacy.import.nothingNew')} />
      <CountSection title={t('privacy.import.addedSection')} counts={addedCounts} />
      {plan.clinicItemCount > 0 ? (
        <Footnote message={t('privacy.import.clinicItems', {count: plan.clinicItemCount})} />
      ) : null}
      <CountSection title={t('privacy.import.skippedSection')} counts={plan.skippedCounts} />
    </>
  );
}
