import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {useVisitText} from './useVisitText';

/** The patient's initials and name, the start of the visit and the clinic's reference. */
export function VisitHeading({visit, trailing}) {
  const styles = useStyles();
  const {formatPatientName, formatVisitCaption} = useVisitText();
  const initials = visit.patientName?.split(' ').map(([initial]) => initial);
  return (
    <Row>
      <View aria-hidden style={[styles.avatar, !initials && styles.anonymous]}>
        {initials ? (
          <Text variant="button" color="primary" allowFontScaling={false}>
            {initials.join('').toUpperCase()}
          </Text>
        ) : (
          <Icon name="account-off-outline" color="secondaryText" />
        )}
      </View>
      <Fill>
        <Text variant="cardTitle" color={initials ? 'text' : 'secondaryText'} numberOfLines={3}>
          {formatPatientName(visit)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatVisitCaption(visit)}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  anonymous: {backgroundColor: colors.surfaceMuted},
}));
