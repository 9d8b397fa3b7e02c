import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {EmptyState} from '../../components/states';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {selectRecallRecipients} from '../../domain/clinicItems';
import {cleanText, MAX_NAME_LENGTH, normalizeBatch} from '../../domain/text';
import {useSession} from '../../session/SessionContext';
import {spacing} from '../../theme/tokens';
import {ConnectionNotice} from './ConnectionNotice';
import {fetchRecallRecipients} from './guidelineActions';
import {WriteGuidelineButton} from './GuidelineSection';
import {useVisitPages} from './queries';
import {VisitCard} from './VisitCard';
import {VisitList} from './VisitList';

/** Opens one guideline for every visit that has exactly `batch`, on loaded pages or not. */
function RecallButton({batch, onLoaded}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const {client} = useSession();
  const {mutate, error, isPending} = useMutation({mutationFn: () => fetchRecallRecipients(client, batch)});
  return (
    <>
      <Notice tone="error" message={error && formatError(error)} />
      <Button
        label={t('clinic.search.writeToAll', {batch: batch.toUpperCase()})}
        icon="bullhorn-outline"
        isLoading={isPending}
        onPress={() => mutate(undefined, {onSuccess: onLoaded})}
      />
    </>
  );
}

function SearchResults({batch, navigation}) {
  const {t} = useTranslation();
  const query = useVisitPages({batch});
  const {data: visits = [], hasNextPage} = query;
  const canWriteToAll = selectRecallRecipients(visits, batch).length > (hasNextPage ? 0 : 1);

  const header = (
    <Column gap="small">
      <ConnectionNotice isStale={query.isRefetchError} />
      <Text aria-live="polite" variant="caption" color="secondaryText">
        {t(hasNextPage ? 'clinic.search.partialCount' : 'clinic.search.count', {count: visits.length})}
      </Text>
      {canWriteToAll ? (
        <RecallButton
          batch={batch}
          onLoaded={(recipients) => navigation.navigate('GuidelineForm', {visits: recipients})}
        />
      ) : null}
    </Column>
  );
  return (
    <VisitList
      query={query}
      header={visits.length > 0 ? header : null}
      renderVisit={(visit) => (
        <VisitCard visit={visit} action={visit.isLinkActive && <WriteGuidelineButton visit={visit} isCompact />} />
      )}
      emptyState={
        <EmptyState
          icon="magnify-close"
          title={t('clinic.search.noResultTitle')}
          message={t('clinic.search.noResultMessage', {batch})}
        />
      }
    />
  );
}

/** Finds the visits in which this clinic applied a batch, as it must after a recall. */
export function BatchSearchScreen({navigation}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [batch, setBatch] = useState('');

  function searchBatch() {
    Keyboard.dismiss();
    setBatch(cleanText(text));
  }

  // Editing the text clears the results, so that they are never read as those of another batch.
  function changeText(newText) {
    setText(newText);
    setBatch('');
  }

  return (
    <Screen title={t('clinic.search.title')} isScrollable={false}>
      <Column style={styles.field}>
        <TextField
          label={t('application.batch')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={searchBatch}
          maxLength={MAX_NAME_LENGTH}
          isMono
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={<IconButton icon="magnify" label={t('clinic.search.submit')} onPress={searchBatch} />}
        />
      </Column>
      {normalizeBatch(batch) ? (
        <SearchResults batch={batch} navigation={navigation} />
      ) : (
        <ScrollContent>
          <EmptyState icon="barcode" title={t('clinic.search.introTitle')} message={t('clinic.search.intro')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.screen, paddingBottom: spacing.tiny},
});
