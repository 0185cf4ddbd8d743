import {useWindowDimensions} from 'react-native';

/** A phone enlarges every text by its setting, with no help from the app. */
export const SYSTEM_SCALES_TEXT: boolean = true;

export const useSystemTextScale = () => useWindowDimensions().fontScale;
