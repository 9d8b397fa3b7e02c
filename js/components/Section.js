import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {Column} from './layout';
import {Text} from './Text';

export function SectionTitle({style, ...props}) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="sectionTitle"
      color="primary"
      style={[styles.title, style]}
      {...props}
    />
  );
}

export function Section({title, children}) {
  return (
    <Column>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.small},
});
