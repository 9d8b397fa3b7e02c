import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Card, ListCard} from '../../components/Card';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormTextField} from '../../components/form/FormTextField';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {cleanText, MAX_NOTE_LENGTH, omitEmptyErrors, validateText} from '../../domain/text';
import {useSuggestions} from '../../session/useSuggestions';
import {sendGuidelines} from './guidelineActions';
import {GuidelineRow} from './GuidelineOptions';
import {useClinicAction} from './queries';
import {VisitHeading} from './VisitHeading';

function validateGuideline({body}) {
  return omitEmptyErrors({body: validateText(body, {isRequired: true, maxLength: MAX_NOTE_LENGTH})});
}

function Recipients({visits}) {
  const {t} = useTranslation();
  if (visits.length === 1) {
    return <VisitHeading visit={visits[0]} />;
  }
  return (
    <>
      <Text variant="cardTitle">{t('clinic.guideline.recipients', {count: visits.length})}</Text>
      <Text variant="caption" color="secondaryText" numberOfLines={3}>
        {visits.map((visit) => visit.patientName).join(', ')}
      </Text>
    </>
  );
}

/** Offers the clinic's recent texts while the field is empty, so that choosing one never replaces typed text. */
function EarlierGuidelines() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const {guidelines} = useSuggestions();
  if (values.body.trim() || guidelines.length === 0) {
    return null;
  }
  return (
    <Section title={t('clinic.guideline.earlier')}>
      <ListCard>
        {guidelines.map((body) => (
          <GuidelineRow
            key={body}
            body={body}
            trailing={<Icon name="arrow-top-left" />}
            onPress={() => setFieldValue('body', body)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Writes one guideline to each visit in the parameter `visits`. */
export function GuidelineFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const sendToVisits = useClinicAction(sendGuidelines);
  const [formId] = useState(() => createUuid());
  const {visits} = route.params;

  async function submitGuideline({body}) {
    const sentCount = await sendToVisits({formId, visitIds: visits.map(({id}) => id), body: cleanText(body)});
    showToast(t('clinic.guideline.sent', {count: visits.length, sentCount}));
    navigation.goBack();
  }

  return (
    <Form initialValues={{body: ''}} validate={validateGuideline} onSubmit={submitGuideline}>
      <Screen
        variant="form"
        title={t('clinic.guideline.title')}
        footer={<SubmitButton label={t('clinic.guideline.send', {count: visits.length})} icon="send-outline" />}
      >
        <Card>
          <Recipients visits={visits} />
        </Card>
        <FormTextField name="body" label={t('clinic.guideline.body')} hint={t('clinic.guideline.hint')} multiline />
        <EarlierGuidelines />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
