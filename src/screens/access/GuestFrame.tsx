import {type ReactNode, useEffect, useState} from 'react';
import {Animated, Platform, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Copy} from '../../components/basics/Copy';
import {Column} from '../../components/basics/Layout';
import {FormScroll} from '../../components/frame/FormScroll';
import {BackButton} from '../../components/frame/Header';
import {ScreenTitle} from '../../components/frame/ScreenTitle';
import {StatusStrip} from '../../components/frame/StatusStrip';
import {Gradient} from '../../device/Gradient';
import {usePalette} from '../../theme/appearance';
import {welcome} from '../../theme/tokens';
import {useReducedMotion} from '../../theme/useReducedMotion';
import {BrandMark, Waves} from './Artwork';
import {styles} from './styles';

// The last colour is the palest, so it is reached only in the corner, away from text.
const STOPS = [0, 0.7, 1];

interface GuestFrameProps {
  title: string;
  subtitle: string;
  /** Leaves out the mark, to give a long form room. */
  compact?: boolean;
  children: ReactNode;
}

export function GuestFrame({title, subtitle, compact, children}: GuestFrameProps) {
  const {onFill} = usePalette();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: 250,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity]);

  return (
    <Gradient colors={welcome.gradient} locations={STOPS} style={styles.fill}>
      <Waves color={onFill} />
      <SafeAreaView style={styles.fill}>
        <FormScroll>
          <View style={styles.back}>
            <BackButton />
          </View>
          <Animated.View style={[styles.content, {opacity}]}>
            <Column>
              <Column gap="sm" style={[styles.brand, !compact && styles.roomyBrand]}>
                {!compact && <BrandMark color={onFill} />}
                <ScreenTitle title={title} centered />
                <Copy ink="onFill" centered>
                  {subtitle}
                </Copy>
              </Column>
              {children}
            </Column>
          </Animated.View>
        </FormScroll>
        <StatusStrip />
      </SafeAreaView>
    </Gradient>
  );
}
