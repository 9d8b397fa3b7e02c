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
  // A draft's card never moves into the list, so it stays reachable offline and is not remounted when the list loads.
  const draftIds = Object.keys(useDrafts());
  const otherVisits = query.data?.filter(({id}) => !draftIds.includes(id));
  const hasOnlyDraftVisits = query.data?.length > 0 && otherVisits.length === 0;

  const header = (
    <>
      <ConnectionNotice isStale={query.isRefetchError} />
      <CodeEntryCard />
      {draftIds.length > 0 ? (
        <Section title={t('clinic.reception.drafts')}>
          {draftIds.map((id) => (
            <DraftVisitCard key={id} visitId={id} />
          ))}
        </Section>
      ) : null}
      {hasOnlyDraftVisits ? null : <SectionTitle>{t('clinic.reception.openVisits')}</SectionTitle>}
    </>
  );
  return (
    <Screen variant="tab" title={t('tabs.Reception')} isScrollable={false}>
      <VisitList
        query={query}
        visits={otherVisits}
        header={header}
        renderVisit={(visit) => <VisitCard visit={visit} />}
        emptyState={
          hasOnlyDraftVisits ? null : (
            <Footnote icon="account-clock-outline" message={t('clinic.reception.noOpenVisits')} />
          )
        }
      />
    </Screen>
  );
}
