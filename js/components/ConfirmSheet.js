import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {useFormatter} from './useFormatter';

/** Asks before an action. When `onConfirm` rejects, the sheet stays open and shows the error. */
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

  async function confirmAction() {
    setState({isRunning: true, error: null});
    try {
      await onConfirm();
      onDismiss();
    } catch (confirmError) {
      setState({isRunning: false, error: confirmError});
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
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onDismiss} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={onDismiss}>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}
