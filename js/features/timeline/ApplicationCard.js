import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TypeIcon} from '../../components/application/TypeIcon';
import {Card} from '../../components/Card';
import {FaceDiagram, markRegions} from '../../components/face/FaceDiagram';
import {Fill, Row} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {isAppliedAfterExpiry} from '../../domain/applications';
import {spacing} from '../../theme/tokens';

const MAX_REGION_TAG_COUNT = 2;
const MIN_WINDOW_WIDTH_FOR_THUMBNAIL = 360;

export const ApplicationCard = memo(function ApplicationCard({application, hasSyncFailure, isHighlighted}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatApplicationDate, formatProductName, listRegionLabels} = useFormatter();
  const isLargeText = useIsLargeText();
  const hasThumbnail = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_THUMBNAIL && !isLargeText;
  const regionLabels = listRegionLabels(application.regionIds);
  const hiddenRegionCount = regionLabels.length - MAX_REGION_TAG_COUNT;
  const summary = [formatApplicationDate(application, 'dayAndMonth'), formatAmount(application)];

  return (
    <Card
      accessibilityHint={t(`types.${application.type}`)}
      onPress={() => navigation.navigate('ApplicationDetail', {id: application.id})}
      isHighlighted={isHighlighted}
      style={styles.card}
    >
      <TypeIcon type={application.type} />
      <Fill>
        <Text variant="cardTitle" numberOfLines={isLargeText ? undefined : 2}>
          {formatProductName(application)}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={isLargeText ? undefined : 3}>
          {summary.filter(Boolean).join(' · ')}
          {application.batch ? ` · ${t('application.batch')}\u00a0` : ''}
          <Text variant="caption" color="secondaryText" isMono>
            {application.batch}
          </Text>
        </Text>
        {application.clinicName ? (
          <Text variant="caption" color="secondaryText" numberOfLines={isLargeText ? undefined : 1}>
            {application.clinicName}
          </Text>
        ) : null}
        <Row isWrapping style={styles.tags}>
          {regionLabels.slice(0, MAX_REGION_TAG_COUNT).map((label) => (
            <Tag key={label} label={label} />
          ))}
          {hiddenRegionCount > 0 ? <Tag label={`+${hiddenRegionCount}`} /> : null}
          {isAppliedAfterExpiry(application) ? (
            <Tag tone="warning" icon="alert-outline" label={t('application.appliedAfterExpiry')} />
          ) : null}
          {hasSyncFailure ? <Tag tone="error" icon="cloud-alert" label={t('timeline.notSynced')} /> : null}
        </Row>
      </Fill>
      {hasThumbnail ? <FaceDiagram height={68} levels={markRegions(application.regionIds)} isMinimal /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.small, gap: 10, marginTop: spacing.gap},
  tags: {marginTop: spacing.small, gap: 6},
});
