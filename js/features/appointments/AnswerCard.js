import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {spacing} from '../../theme/tokens';
import {DuplicateSheet} from './DuplicateSheet';
import {ItemCard} from './ItemCard';

/** An ItemCard with the buttons to reject and accept. With `duplicates`, accepting first offers to replace one. */
export function AnswerCard({item, duplicates, acceptLabel, onAccept, onReject, extraAction, children}) {
  const {t} = useTranslation();
  // The duplicate sheet covers the item, so it closes when the clinic sends another version.
  const [offeredVersion, setOfferedVersion] = useState(null);
  const acceptance = useMutation({mutationFn: onAccept});
  const hasDuplicates = duplicates.length > 0;

  const actions = (
    <>
      {extraAction}
      <Row gap="small" isWrapping style={styles.answers}>
        <Button
          label={t('review.reject')}
          variant="outlined"
          isCompact
          disabled={acceptance.isPending}
          style={styles.answer}
          onPress={onReject}
        />
        <Button
          label={acceptLabel}
          isCompact
          isLoading={acceptance.isPending}
          style={styles.answer}
          onPress={hasDuplicates ? () => setOfferedVersion(item.version) : acceptance.mutate}
        />
      </Row>
    </>
  );
  return (
    <ItemCard item={item} error={acceptance.error} actions={actions}>
      {children}
      <Notice icon="content-duplicate" message={hasDuplicates && t('review.duplicate.notice')} />
      {hasDuplicates && offeredVersion === item.version ? (
        <DuplicateSheet
          item={item}
          duplicates={duplicates}
          onKeepBoth={onAccept}
          onDismiss={() => setOfferedVersion(null)}
        />
      ) : null}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  answers: {maxWidth: '100%', flexGrow: 1},
  // The padding lets three buttons share a row at a width of 320.
  answer: {flexGrow: 1, paddingHorizontal: spacing.gap},
});
