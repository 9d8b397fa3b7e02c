import {Icon} from './Icon';
import {ListRow} from './ListRow';

const ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
};

/** A ListRow that acts as a checkbox or a radio button. */
export function CheckRow({role = 'checkbox', isChecked, ...props}) {
  const {checked, unchecked} = ICONS[role];
  const icon = (
    <Icon name={isChecked ? checked : unchecked} size={24} color={isChecked ? 'primary' : 'secondaryText'} />
  );
  return <ListRow role={role} aria-checked={isChecked} leading={icon} trailing={null} {...props} />;
}
