import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';

/** Reads `title` and `iconName` from the options of each tab. */
function TabBar({state, descriptors, navigation}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.small)}]}>
      {state.routes.map((route, index) => {
        const {title, iconName} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={iconName} size={24} color={color} />
            </View>
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props) {
  return <TabBar {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.cardOutline, backgroundColor: colors.surface},
  tab: {flex: 1, alignItems: 'center', paddingTop: spacing.small, gap: 2},
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
}));
