import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {ReadTag} from './tags';
import {useVisitText} from './useVisitText';

export function WriteGuidelineButton({visit, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('clinic.guideline.write')}
      icon="message-plus-outline"
      variant="outlined"
      onPress={() => navigation.navigate('GuidelineForm', {visits: [visit]})}
      {...props}
    />
  );
}

/** The sent guidelines of `visit`, then the children, then the button for a new one. */
export function GuidelineSection({visit, children}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useVisitText();
  const {guidelines = []} = visit;
  if (guidelines.length === 0 && !children && !visit.isLinkActive) {
    return null;
  }
  return (
    <Section title={t('clinic.guideline.section')}>
      {guidelines.map((guideline) => (
        <Card key={guideline.id}>
          <Text selectable>{guideline.body}</Text>
          <Row gap="small" isWrapping style={styles.details}>
            <Text variant="caption" color="secondaryText" style={styles.sentAt}>
              {t('clinic.guideline.sentAt', {time: formatTimestamp(guideline.sentAt)})}
            </Text>
            <ReadTag guideline={guideline} />
          </Row>
        </Card>
      ))}
      {children}
      {visit.isLinkActive ? <WriteGuidelineButton visit={visit} /> : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  sentAt: {flexShrink: 1},
  details: {justifyContent: 'space-between'},
});
