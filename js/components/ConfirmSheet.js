import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {useToast} from './Toast';
import {useFormatter} from './useFormatter';

/**
 * Asks before an action. When `onConfirm` rejects, the sheet stays open and shows the error. If the user has closed it
 * meanwhile, a toast shows the error.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onDismiss,
  children,
}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const [{isRunning, error}, setState] = useState({isRunning: false, error: null});
  const showToast = useToast();
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  async function confirmAction() {
    setState({isRunning: true, error: null});
    try {
      await onConfirm();
      onDismiss();
    } catch (confirmError) {
      if (isOpenRef.current) {
        setState({isRunning: false, error: confirmError});
      } else {
        showToast(formatError(confirmError));
      }
    }
  }

  const footer = (
    <>
      <Notice tone="error" message={error && formatError(error)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        isLoading={isRunning}
        onPress={confirmAction}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" disabled={isRunning} onPress={onDismiss} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={onDismiss}>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}
