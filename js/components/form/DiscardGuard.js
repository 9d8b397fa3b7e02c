import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before the user leaves the enclosing Form with changes. Leaving from within `onSubmit` needs no answer. */
export function DiscardGuard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dirty, isSubmitting} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(dirty && !isSubmitting, ({data}) => setBlockedAction(data.action));

  return blockedAction ? (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  ) : null;
}
