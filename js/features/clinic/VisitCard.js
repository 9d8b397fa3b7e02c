import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Fill, Row} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {getVisitState} from '../../domain/visitState';
import {spacing} from '../../theme/tokens';
import {CorrectionTag, ReadTag, StatusTag} from './tags';
import {useUnsentItems} from './useUnsentItems';
import {VisitHeading} from './VisitHeading';

function ItemRow({item}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const isLargeText = useIsLargeText();
  const details = [formatAmount(item) || t(`types.${item.type}`), item.batch && `${t('application.batch')}\u00a0`];
  return (
    <Column gap="tiny">
      <Row gap="small" style={styles.itemRow}>
        <Fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.productName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
            <Text variant="caption" color="secondaryText" isMono>
              {item.batch}
            </Text>
          </Text>
        </Fill>
        {isLargeText ? null : <StatusTag status={item.status} />}
      </Row>
      {isLargeText ? (
        <Row>
          <StatusTag status={item.status} />
        </Row>
      ) : null}
      {item.rejectReason ? (
        <Text variant="caption" color="error" numberOfLines={3}>
          {t('clinic.item.rejectReason', {reason: item.rejectReason})}
        </Text>
      ) : null}
      {item.correctionStatus ? (
        <Row>
          <CorrectionTag status={item.correctionStatus} />
        </Row>
      ) : null}
    </Column>
  );
}

/** Opens `visit`, which may be only the summary that a draft keeps. `action` is a button below the items. */
export function VisitCard({visit, action}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items = []} = visit;
  const unsentCount = useUnsentItems(visit).length;
  const lastGuideline = visit.guidelines?.at(-1);
  const tags = [
    unsentCount > 0 && (
      <Tag key="draft" tone="warning" icon="pencil-outline" label={t('clinic.draft.count', {count: unsentCount})} />
    ),
    unsentCount === 0 && visit.items?.length === 0 && <Tag key="empty" label={t('clinic.visit.noItems')} />,
    lastGuideline && <ReadTag key="guideline" guideline={lastGuideline} />,
    getVisitState(visit) === 'revoked' && <Tag key="revoked" icon="link-off" label={t('clinic.visit.revoked')} />,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ClinicVisit', {visitId: visit.id})} style={styles.content}>
        <VisitHeading visit={visit} trailing={<Icon name="chevron-right" color="secondaryText" />} />
        {items.length > 0 ? <Divider /> : null}
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {tags.length > 0 ? (
          <Row gap="small" isWrapping>
            {tags}
          </Row>
        ) : null}
      </Touchable>
      {action ? <Column style={styles.action}>{action}</Column> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  content: {padding: spacing.card, gap: spacing.gap},
  itemRow: {alignItems: 'flex-start'},
  action: {padding: spacing.card, paddingTop: 0},
});
