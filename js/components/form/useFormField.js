import {useField, useFormikContext} from 'formik';
import {useContext, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RevealContext} from '../ScrollContent';

/**
 * Binds a control to the Formik field `name`. `error` is translated, and shows after a submit or after the user leaves
 * a filled field. A refused submit scrolls to the first invalid view that has `ref`.
 */
export function useFormField(name) {
  const {t} = useTranslation();
  const {submitCount, isSubmitting} = useFormikContext();
  const [{value}, {error: errorKey, touched}, {setValue, setTouched}] = useField(name);
  const revealView = useContext(RevealContext);
  const ref = useRef(null);

  const revealIfInvalid = useEffectEvent(() => {
    if (errorKey && ref.current) {
      revealView?.(ref.current, submitCount);
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      revealIfInvalid();
    }
  }, [submitCount, isSubmitting]);

  const isErrorVisible = errorKey && (submitCount > 0 || (touched && value));
  return {ref, value, setValue, setTouched, error: isErrorVisible ? t(`validation.${errorKey}`) : undefined};
}
