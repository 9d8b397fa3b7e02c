import {useRef} from 'react';

/** Returns `getFocusProps(name)`, whose props make the return key of that text field focus the next one of `names`. */
export function useFocusOrder(names) {
  const inputsRef = useRef({});

  return function getFocusProps(name) {
    const inputRef = (input) => {
      inputsRef.current[name] = input;
    };
    const nextName = names[names.indexOf(name) + 1];
    if (!nextName) {
      return {inputRef, enterKeyHint: 'done'};
    }
    return {
      inputRef,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputsRef.current[nextName].focus(),
    };
  };
}
