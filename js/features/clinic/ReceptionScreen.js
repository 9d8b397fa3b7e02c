import {useTranslation} from 'react-i18next';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section, SectionTitle} from '../../components/Section';
import {useDrafts} from '../../session/storeHooks';
import {CodeEntryCard} from './CodeEntryCard';
import {ConnectionNotice} from './ConnectionNotice';
import {useVisit, useVisitPages} from './queries';
import {VisitCard} from './VisitCard';
import {VisitList} from './VisitList';

function DraftVisitCard({visitId}) {
  const {visit} = useVisit(visitId);
  return visit ? <VisitCard visit={visit} /> : null;
}

/** Takes a code, and lists the visits that accept items on any device of the clinic, below this device's drafts. */
export function ReceptionScreen() {
  const {t} = useTranslation();
  const query = useVisitPages({isOpen: true});
  // A draft stays reachable without a connection, and after its visit has closed.
  const unlistedDraftIds = Object.keys(useDrafts()).filter((id) => !query.data?.some((visit) => visit.id === id));

  const header = (
    <>
      <ConnectionNotice isStale={query.isRefetchError} />
      <CodeEntryCard />
      {unlistedDraftIds.length > 0 ? (
        <Section title={t('clinic.reception.drafts')}>
          {unlistedDraftIds.map((id) => (
            <DraftVisitCard key={id} visitId={id} />
          ))}
        </Section>
      ) : null}
      <SectionTitle>{t('clinic.reception.openVisits')}</SectionTitle>
    </>
  );
  return (
    <Screen variant="tab" title={t('tabs.Reception')} isScrollable={false}>
      <VisitList
        query={query}
        header={header}
        renderVisit={(visit) => <VisitCard visit={visit} />}
        emptyState={<Footnote icon="account-clock-outline" message={t('clinic.reception.noOpenVisits')} />}
      />
    </Screen>
  );
}
