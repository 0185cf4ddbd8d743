import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

let lastKnown = true;

/** True until the system says otherwise, so that nothing moves before we know. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(lastKnown);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(enabled => setReduced((lastKnown = enabled)));
  }, []);
  return reduced;
}
