import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isAppliedAfterExpiry} from '../../domain/applications';
import {spacing} from '../../theme/tokens';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {useFormatter} from '../useFormatter';
import {useIsLargeText} from '../useIsLargeText';

export function Fact({label, value, isMono = false, isWide = false}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isWide || isLargeText ? styles.wideFact : styles.fact}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="bodyStrong" isMono={isMono} selectable>
        {value}
      </Text>
    </View>
  );
}

/** Every filled field of `application` below its heading, and the "applied after expiry" flag. */
export function ApplicationFacts({application}) {
  const {t} = useTranslation();
  const {listApplicationFacts} = useFormatter();
  return (
    <>
      <View style={styles.grid}>
        {listApplicationFacts(application).map(({name, ...fact}) => (
          <Fact key={name} {...fact} />
        ))}
      </View>
      <Notice tone="warning" message={isAppliedAfterExpiry(application) && t('application.appliedAfterExpiry')} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap},
  fact: {width: '50%', paddingRight: spacing.small},
  wideFact: {width: '100%'},
});
