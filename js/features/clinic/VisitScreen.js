import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ErrorState, LoadingState} from '../../components/states';
import {useRefreshControl} from '../../components/useRefreshControl';
import {listGuidelineOptions} from '../../domain/clinicSuggestions';
import {getBlockReason, listCheckedBodies, selectSubmissionItems} from '../../domain/visitDraft';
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
  const {standardGuidelines = []} = useSuggestions();
  const draftItems = useUnsentItems(visit);
  const finishedCount = selectSubmissionItems(draftItems).length;
  const hasDraft = draftItems.length > 0;
  const blockReason = hasDraft ? getBlockReason(visit, draftItems) : null;
  const canAddItem = getVisitState(visit) === 'open' && !blockReason;
  const isDraftReady = finishedCount > 0 && !blockReason;
  const checkedBodies = listCheckedBodies(draftItems);
  const offeredBodies = isDraftReady
    ? listGuidelineOptions(standardGuidelines, visit.guidelines ?? [], checkedBodies)
    : [];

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
  } else if (canAddItem) {
    footer = addButton;
  } else if (blockReason === 'closed' || blockReason === 'full') {
    footer = <MoveDraftButton visit={visit} />;
  }

  // The name stays in view beside the send button, because visits overlap.
  const title = visit.patientName ?? t('clinic.visit.title');
  return (
    <Screen title={title} footer={footer} refreshControl={refreshControl}>
      <ConnectionNotice isStale={isStale} />
      <VisitDetailsCard visit={visit} blockReason={blockReason} isDraftReady={isDraftReady} />
      {hasDraft ? <DraftSection visit={visit} items={draftItems} /> : null}
      {canAddItem && finishedCount > 0 ? addButton : null}
      {visit.items ? <SentItemSection visit={visit} hasDraft={hasDraft} /> : null}
      <GuidelineSection visit={visit}>
        {offeredBodies.length > 0 ? (
          <GuidelineOptions visit={visit} bodies={offeredBodies} checkedBodies={checkedBodies} />
        ) : null}
      </GuidelineSection>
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
