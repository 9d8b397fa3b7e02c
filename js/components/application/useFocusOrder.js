import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

/** The props of `getFocusProps(name)` make the return key of that text field focus the next one of `names`. */
export function useFocusOrder(names) {
  const {t} = useTranslation();
  const inputsRef = useRef({});

  function focusField(name) {
    inputsRef.current[name].focus();
  }

  // The number pads of iOS have no return key. React Native adds a button above them, whose default label is English.
  function getFocusProps(name) {
    const inputRef = (input) => {
      inputsRef.current[name] = input;
    };
    const nextName = names[names.indexOf(name) + 1];
    if (!nextName) {
      return {inputRef, enterKeyHint: 'done', inputAccessoryViewButtonLabel: t('common.done')};
    }
    return {
      inputRef,
      enterKeyHint: 'next',
      inputAccessoryViewButtonLabel: t('application.nextField'),
      submitBehavior: 'submit',
      onSubmitEditing: () => focusField(nextName),
    };
  }

  return {focusField, getFocusProps};
}
