import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {Column} from '../../components/layout';
import {Footnote} from '../../components/Notice';
import {PagedListCard} from '../../components/PagedListCard';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {hasPrivateNotes, omitPrivateNotes} from '../../domain/summary';
import {spacing} from '../../theme/tokens';

/** Lists the applications of `product` without private notes, because the patient shows this to a professional. */
export function ProductSheet({product: {applications}, onDismiss}) {
  const {t} = useTranslation();
  const {formatProductName} = useFormatter();

  function renderApplication(application) {
    const {id, source, clinicName} = application;
    return (
      <Column key={id} style={styles.application}>
        <ApplicationFacts application={omitPrivateNotes(application)} />
        {source === 'clinic' ? (
          <Text variant="caption" color="secondaryText">
            {t('application.recordedByClinic', {clinicName})}
          </Text>
        ) : null}
      </Column>
    );
  }

  return (
    <Sheet title={formatProductName(applications[0])} onDismiss={onDismiss}>
      {applications.some(hasPrivateNotes) ? (
        <Footnote icon="eye-off-outline" message={t('summary.notesHidden')} />
      ) : null}
      <PagedListCard items={applications} renderItem={renderApplication} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  application: {paddingVertical: spacing.gap},
});
