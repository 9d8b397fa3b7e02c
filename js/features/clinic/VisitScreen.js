import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ErrorState, LoadingState} from '../../components/states';
import {useRefreshControl} from '../../components/useRefreshControl';
import {listGuidelineOptions} from '../../domain/clinicSuggestions';
import {selectFinishedItems, selectNewItems} from '../../domain/visitDraft';
import {getVisitState} from '../../domain/visitState';
import {useSuggestions} from '../../session/useSuggestions';
import {ConnectionNotice} from './ConnectionNotice';
import {MoveDraftButton, SendDraftButton} from './draftButtons';
import {DraftSection} from './DraftSection';
import {GuidelineOptions} from './GuidelineOptions';
import {GuidelineSection} from './GuidelineSection';
import {useVisit} from './queries';
import {SentItemCard} from './SentItemCard';
import {useUnsentItems} from './useUnsentItems';
import {VisitDetailsCard} from './VisitDetailsCard';

function SentItemSection({visit, hasDraft}) {
  const {t} = useTranslation();
  if (visit.items.length === 0 && hasDraft) {
    return null;
  }
  const emptyKey = getVisitState(visit) === 'open' ? 'clinic.visit.noItemsYet' : 'clinic.visit.noItemsSent';
  return (
    <Section title={t('clinic.visit.sentItems')}>
      {visit.items.map((item) => (
        <SentItemCard key={item.id} item={item} isEditable={visit.isLinkActive} />
      ))}
      {visit.items.length === 0 ? <Footnote message={t(emptyKey)} /> : null}
    </Section>
  );
}

function VisitContent({visit, isStale, navigation}) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const {guidelines: recentBodies} = useSuggestions();
  const [checkedBodies, setCheckedBodies] = useState([]);
  const draftItems = useUnsentItems(visit);
  const finishedCount = selectFinishedItems(draftItems).length;
  const hasDraft = draftItems.length > 0;
  const state = getVisitState(visit);
  // A closed visit still accepts an edit of an item that it has.
  const canSend = state === 'open' || (state === 'closed' && selectNewItems(draftItems, visit.items).length === 0);
  const isDraftReady = canSend && finishedCount > 0;
  const offeredBodies =
    isDraftReady && visit.guidelines ? listGuidelineOptions(recentBodies, visit.guidelines, checkedBodies) : [];

  const addButton = (
    <Button
      label={t('clinic.visit.addItem')}
      icon="plus"
      variant={finishedCount > 0 ? 'outlined' : 'filled'}
      onPress={() => navigation.navigate('DraftItem', {visit})}
    />
  );
  let footer = null;
  if (isDraftReady) {
    const guidelineBodies = offeredBodies.filter((body) => checkedBodies.includes(body));
    footer = <SendDraftButton visit={visit} itemCount={finishedCount} guidelineBodies={guidelineBodies} />;
  } else if (state === 'open') {
    footer = addButton;
  } else if (state === 'closed' && !canSend) {
    footer = <MoveDraftButton visit={visit} />;
  }

  // The name stays in view beside the send button, because visits overlap.
  const title = visit.patientName ? t('clinic.visit.namedTitle', {name: visit.patientName}) : t('clinic.visit.title');
  return (
    <Screen title={title} footer={footer} refreshControl={refreshControl}>
      <ConnectionNotice isStale={isStale} />
      <VisitDetailsCard visit={visit} isDraftBlocked={hasDraft && !canSend} isDraftReady={isDraftReady} />
      {hasDraft ? <DraftSection visit={visit} items={draftItems} /> : null}
      {state === 'open' && finishedCount > 0 ? addButton : null}
      {visit.items ? <SentItemSection visit={visit} hasDraft={hasDraft} /> : null}
      {visit.guidelines ? (
        <GuidelineSection visit={visit}>
          {offeredBodies.length > 0 ? (
            <GuidelineOptions bodies={offeredBodies} checkedBodies={checkedBodies} onChange={setCheckedBodies} />
          ) : null}
        </GuidelineSection>
      ) : null}
    </Screen>
  );
}

/** The visit `visitId`: its draft as a summary to send, its sent items with the patient's answers, and its guidelines. */
export function VisitScreen({navigation, route}) {
  const {t} = useTranslation();
  const {visit, error, refetch} = useVisit(route.params.visitId);

  if (visit) {
    return <VisitContent visit={visit} isStale={Boolean(error)} navigation={navigation} />;
  }
  return (
    <Screen title={t('clinic.visit.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
