import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Fill, Row} from '../../components/layout';
import {getCategoryIcon} from '../../components/routine/icons';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Text} from '../../components/Text';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

/** The icon, name, category and brand of a product. The children are further lines. */
export function ProductHeading({product, numberOfLines, children}) {
  const styles = useStyles();
  const {formatCategory} = useRoutineFormatter();
  const {name, brand, category, archivedAt} = product;
  return (
    <Row style={styles.heading}>
      <View style={[styles.tile, archivedAt && styles.archivedTile]}>
        <Icon name={getCategoryIcon(category)} color={archivedAt ? 'secondaryText' : 'primary'} />
      </View>
      <Fill>
        <Text variant="cardTitle" numberOfLines={numberOfLines}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={numberOfLines}>
          {[formatCategory(category), brand].filter(Boolean).join(' · ')}
        </Text>
        {children}
      </Fill>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {alignItems: 'flex-start'},
  tile: {
    width: 42,
    height: 42,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  archivedTile: {backgroundColor: colors.surfaceMuted},
}));
