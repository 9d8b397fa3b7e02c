import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {ApplicationHeading} from '../../components/application/ApplicationHeading';
import {Card, Divider} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {useSession} from '../../session/SessionContext';
import {ItemActions} from './ItemActions';

function DraftItemCard({visit, item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {draftStore} = useSession();
  const [isRemoving, setIsRemoving] = useState(false);
  const {type, productName, brand} = item.content ?? item.values;
  const heading = {type: type ?? 'other', productName: productName.trim() || t('clinic.draft.unnamed'), brand};

  return (
    <Card role="group" aria-label={heading.productName}>
      <ApplicationHeading application={heading} />
      {item.content ? (
        <>
          <Divider />
          <ApplicationFacts application={item.content} />
        </>
      ) : (
        <Notice tone="warning" icon="progress-pencil" message={t('clinic.draft.unfinished')} />
      )}
      <ItemActions
        removeLabel={t('clinic.draft.remove')}
        onRemove={() => setIsRemoving(true)}
        editLabel={t(item.content ? 'common.edit' : 'clinic.draft.resume')}
        onEdit={() => navigation.navigate('DraftItem', {visit, itemId: item.id})}
      />
      {isRemoving ? (
        <ConfirmSheet
          title={t('clinic.draft.removeTitle')}
          message={t('clinic.draft.removeMessage', heading)}
          confirmLabel={t('clinic.draft.remove')}
          onConfirm={() => draftStore.updateItems(visit, (items) => items.filter(({id}) => id !== item.id))}
          onDismiss={() => setIsRemoving(false)}
        />
      ) : null}
    </Card>
  );
}

/** The summary of the unsent `items`, with every field that the patient will see. */
export function DraftSection({visit, items}) {
  const {t} = useTranslation();
  return (
    <Section title={t('clinic.draft.title')}>
      {items.map((item) => (
        <DraftItemCard key={item.id} visit={visit} item={item} />
      ))}
    </Section>
  );
}
