import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';

/** Each field that differs between the applications `before` and `after`, with both values. */
export function ApplicationChanges({before, after}) {
  const {t} = useTranslation();
  const {listApplicationFacts} = useFormatter();

  function listFacts(application) {
    return [
      {label: t('application.type'), value: t(`types.${application.type}`)},
      {label: t('application.productName'), value: application.productName},
      {label: t('application.brand'), value: application.brand},
      ...listApplicationFacts(application),
    ];
  }

  const [oldFacts, newFacts] = [before, after].map(listFacts);
  const findValue = (facts, label) => facts.find((fact) => fact.label === label)?.value;
  const changes = [...new Map([...oldFacts, ...newFacts].map((fact) => [fact.label, fact])).values()]
    .map(({label, isMono}) => ({
      label,
      isMono,
      hasOldValue: Boolean(findValue(oldFacts, label)),
      oldValue: findValue(oldFacts, label) || t('changes.empty'),
      newValue: findValue(newFacts, label) || t('changes.empty'),
    }))
    .filter(({oldValue, newValue}) => oldValue !== newValue);

  return changes.map(({label, isMono, hasOldValue, oldValue, newValue}) => (
    <View key={label} accessible role="group" aria-label={t('changes.description', {label, oldValue, newValue})}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Row gap="tiny" isWrapping>
        <Text color="secondaryText" isMono={isMono} style={[styles.value, hasOldValue && styles.replacedValue]}>
          {oldValue}
        </Text>
        <Icon name="arrow-right" size={16} color="secondaryText" />
        <Text variant="bodyStrong" isMono={isMono} style={styles.value}>
          {newValue}
        </Text>
      </Row>
    </View>
  ));
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
  replacedValue: {textDecorationLine: 'line-through'},
});
