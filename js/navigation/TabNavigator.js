import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {renderTabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

/** `tabs` are `{name, component, iconName}`. Each name is also a key of the `tabs` translations. */
export function TabNavigator({tabs}) {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabs.map(({name, component, iconName}) => (
        <Tabs.Screen key={name} name={name} component={component} options={{title: t(`tabs.${name}`), iconName}} />
      ))}
    </Tabs.Navigator>
  );
}
