import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Footnote} from '../../components/Notice';
import {useToast} from '../../components/Toast';
import {SLOTS} from '../../domain/homeProducts';
import {listChecklistItems} from '../../domain/routine';
import {createCheckId} from '../../domain/routineIds';
import {useSession} from '../../session/SessionContext';
import {SlotCard} from './SlotCard';

function DayOutcome({items, isToday}) {
  const {t} = useTranslation();
  const dueItems = items.filter((item) => item.isDue);
  if (dueItems.length === 0) {
    return <Footnote message={t('routine.nothingDue')} />;
  }
  return dueItems.every((item) => item.isDone) ? (
    <Card isHighlighted role="status" aria-live="polite">
      <ListRow
        icon="check-decagram-outline"
        title={t(isToday ? 'routine.allDoneToday' : 'routine.allDoneOnDay')}
        description={t('routine.allDoneMessage')}
      />
    </Card>
  ) : null;
}

/** What a tap can add or remove comes after the slots, so that no row moves under the user's finger. */
export function DayChecklist({routine, day, today}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();
  const checklists = SLOTS.map((slot) => ({slot, items: listChecklistItems(routine, {day, slot, today})}));
  const allItems = checklists.flatMap(({items}) => items);

  function saveChecks(slot, items, isDone) {
    const doneAt = isDone ? new Date().toISOString() : null;
    const changes = items.map(({product}) => ({
      collection: 'routineChecks',
      record: {id: createCheckId(product.id, day, slot), homeProductId: product.id, day, slot, doneAt},
    }));
    store.saveRecords(changes).catch(() => showToast(t('routine.saveFailed')));
  }

  return (
    <>
      {checklists.map(({slot, items}) => (
        <SlotCard
          key={slot}
          slot={slot}
          items={items}
          onChange={(changedItems, isDone) => saveChecks(slot, changedItems, isDone)}
        />
      ))}
      <DayOutcome items={allItems} isToday={day === today} />
      {allItems.some((item) => !item.isDue) ? <Footnote message={t('routine.optionalExplanation')} /> : null}
    </>
  );
}
