import {spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Button} from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** The `floatingButton` of a Screen. */
export function FloatingButton(props) {
  return <Button icon="plus" style={useStyles().button} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignSelf: 'flex-end',
    marginRight: spacing.screen,
    marginBottom: spacing.card,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
