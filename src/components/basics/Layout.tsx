import {View, type ViewProps} from 'react-native';
import {space} from '../../theme/tokens';
import {useBasicStyles} from './styles';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours in a `Line` leave. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Column({gap = 'md', grow, style, ...rest}: LayoutProps) {
  const styles = useBasicStyles();
  return (
    <View style={[gap !== 'none' && {gap: space[gap]}, grow && styles.grow, style]} {...rest} />
  );
}

/** Children side by side. With `wrap`, they drop to another line when text is large. */
export function Line({wrap, style, ...rest}: LayoutProps & {wrap?: boolean}) {
  const styles = useBasicStyles();
  return <Column style={[styles.line, wrap && styles.wrap, style]} {...rest} />;
}
