import {useNavigation} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TypeIcon} from '../../components/application/TypeIcon';
import {Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {PagedListCard} from '../../components/PagedListCard';
import {RevealContext} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {calculateElapsedTime} from '../../domain/faceMap';
import {spacing} from '../../theme/tokens';

function ApplicationRow({application, regionId, today}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {formatAmount, formatApplicationDate, formatProductName} = useFormatter();

  function formatElapsedTime() {
    const {unit, count} = calculateElapsedTime(application.date, today);
    return t(`faceMap.elapsed.${unit}`, {count});
  }

  /** A total over several regions must not read as the amount of this region. */
  function formatRegionAmount() {
    const {amount, regionAmounts, regionIds} = application;
    if (regionAmounts) {
      return formatAmount({...application, amount: regionAmounts[regionId]});
    }
    return amount && regionIds.length > 1
      ? t('faceMap.sharedAmount', {amount: formatAmount(application), count: regionIds.length})
      : formatAmount(application);
  }

  const date = [
    formatApplicationDate(application, 'short'),
    application.datePrecision === 'day' && formatElapsedTime(),
  ];
  return (
    <ListRow
      leading={isLargeText ? null : <TypeIcon type={application.type} />}
      title={formatProductName(application)}
      description={[date.filter(Boolean).join(' · '), formatRegionAmount()].filter(Boolean).join('\n')}
      accessibilityHint={t(`types.${application.type}`)}
      onPress={() => navigation.navigate('ApplicationDetail', {id: application.id})}
    />
  );
}

/** The applications of `selection.regionId`. With `selection.shouldReveal`, the screen scrolls to them. */
export function RegionApplications({selection, applications, today}) {
  const {t} = useTranslation();
  const {formatRegion} = useFormatter();
  const revealView = useContext(RevealContext);
  const ref = useRef(null);
  const {regionId} = selection;

  useEffect(() => {
    if (selection.shouldReveal) {
      revealView(ref.current, selection);
    }
  }, [selection, revealView]);

  const header = (
    <Row aria-live="polite" isWrapping style={styles.header}>
      <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
        {formatRegion(regionId)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('faceMap.applicationCount', {count: applications.length})}
      </Text>
    </Row>
  );
  return (
    <View ref={ref} collapsable={false}>
      <PagedListCard
        key={regionId}
        header={header}
        items={applications}
        renderItem={(application) => (
          <ApplicationRow key={application.id} application={application} regionId={regionId} today={today} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.gap, justifyContent: 'space-between', rowGap: 0},
  title: {flexShrink: 1},
});
