import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SLOT_ICONS} from '../../components/routine/icons';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {formatReminderTime, getNextOccurrence} from '../../domain/reminders';
import {useServices} from '../../services/ServicesContext';

/** `reminder` is one element of `listReminders`. `onChange` receives its `time` and `enabled`. */
export function ReminderCard({reminder: {slot, time, enabled, hasProducts}, onChange}) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`routine.slots.${slot}`);

  // As in the phone's clock app, choosing a time turns the reminder on.
  function selectTime(date) {
    setIsPickerOpen(false);
    onChange({time: formatReminderTime(date), enabled: true});
  }

  const timeLabel = (
    <Text variant="headerTitle" color={enabled ? 'primary' : 'secondaryText'}>
      {time}
    </Text>
  );
  return (
    <>
      <ListCard>
        <SwitchRow
          icon={SLOT_ICONS[slot]}
          title={title}
          description={hasProducts ? undefined : t('reminders.noProducts')}
          isOn={enabled}
          onChange={(isOn) => onChange({time, enabled: isOn})}
        />
        <ListRow
          icon="clock-edit-outline"
          title={t('reminders.time')}
          aria-label={t('reminders.changeTime', {slot: title, time})}
          trailing={timeLabel}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen ? (
        <DatePicker
          title={title}
          mode="time"
          value={getNextOccurrence(time, Date.now())}
          onSelect={selectTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
