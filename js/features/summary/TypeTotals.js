import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useIsLargeText} from '../../components/useIsLargeText';
import {APPLICATION_TYPE_ICONS} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {Bar} from './Bar';

/** `types` comes from `summarizeHistory`, so the first has the most applications. */
export function TypeTotals({types}) {
  const {t} = useTranslation();
  const {applicationTypes} = useTheme().colors;
  const {formatApplicationDate} = useFormatter();
  const isLargeText = useIsLargeText();
  const maxCount = types[0].applications.length;
  return (
    <Card>
      {types.map(({type, applications}) => (
        <Row key={type} accessible gap="small">
          <Icon name={APPLICATION_TYPE_ICONS[type]} color={applicationTypes[type].color} />
          <Fill>
            <Text variant="bodyStrong">{t(`types.${type}`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t('summary.latest', {date: formatApplicationDate(applications[0], 'short')})}
            </Text>
          </Fill>
          {isLargeText ? null : (
            <Bar fraction={applications.length / maxCount} color={applicationTypes[type].color} style={styles.bar} />
          )}
          <Text variant="cardTitle" style={styles.count}>
            {applications.length}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 0.42},
  count: {minWidth: 22, textAlign: 'right'},
});
