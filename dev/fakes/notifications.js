/**
 * Keeps the permission and the reminders in `values`, as the system does across a restart. `setPromptAnswer` decides how
 * the user answers the prompt, `setPermission` acts as the system settings, and `pressReminder` as a tap on a reminder.
 */
export function createFakeNotifications(values = new Map()) {
  let isPromptAccepted = true;
  let pressListener = null;

  const setPermission = (isGranted) => values.set('permission', isGranted ? 'granted' : 'denied');

  return {
    hasPermission: async () => values.get('permission') === 'granted',
    async requestPermission() {
      if (!values.get('permission')) {
        setPermission(isPromptAccepted);
      }
    },
    replaceReminders: async ({reminders}) => values.set('reminders', JSON.stringify(reminders)),
    cancelReminders: async () => values.delete('reminders'),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (values.get('unhandledPress')) {
        values.delete('unhandledPress');
        listener();
      }
      return () => (pressListener = null);
    },

    setPermission,
    setPromptAnswer: (isAccepted) => (isPromptAccepted = isAccepted),
    listReminders: () => JSON.parse(values.get('reminders') ?? '[]'),
    pressReminder: () => (pressListener ? pressListener() : values.set('unhandledPress', 'true')),
  };
}
