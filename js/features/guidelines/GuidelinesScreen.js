import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CardList} from '../../components/clinics/CardList';
import {ClinicIdentity} from '../../components/clinics/ClinicIdentity';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {selectGuidelines, selectUnreadGuidelines} from '../../domain/guidelines';
import {groupByVisit} from '../../domain/review';
import {useRecords} from '../../session/storeHooks';

function VisitCard({guidelines, onPress}) {
  const {t} = useTranslation();
  const unreadCount = selectUnreadGuidelines(guidelines).length;
  return (
    <Card isHighlighted={unreadCount > 0} onPress={onPress}>
      <Row gap="small">
        <Fill>
          <ClinicIdentity record={guidelines[0]} />
        </Fill>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Text numberOfLines={2}>{guidelines[0].body.replace(/\s+/g, ' ')}</Text>
      <Row gap="small" isWrapping>
        <Tag label={t('guidelines.count', {count: guidelines.length})} />
        {unreadCount > 0 ? <Tag tone="strong" label={t('guidelines.unreadCount', {count: unreadCount})} /> : null}
      </Row>
    </Card>
  );
}

export function GuidelinesScreen({navigation}) {
  const {t} = useTranslation();
  const groups = groupByVisit(selectGuidelines(useRecords('guidelines')));
  return (
    <Screen title={t('guidelines.title')} isScrollable={false}>
      <CardList
        items={groups}
        getKey={([{visitId}]) => visitId}
        renderCard={(guidelines) => (
          <VisitCard
            guidelines={guidelines}
            onPress={() => navigation.navigate('VisitGuidelines', {visitId: guidelines[0].visitId})}
          />
        )}
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title={t('guidelines.emptyTitle')}
            message={t('guidelines.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
