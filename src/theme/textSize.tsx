import {createContext, type ReactNode, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {SYSTEM_SCALES_TEXT, useSystemTextScale} from './systemTextScale';

const FRAME_TEXT_LIMIT = 1.3;

const Scale = createContext(1);
const Limit = createContext<number | undefined>(undefined);

export function TextSizeProvider({children}: {children: ReactNode}) {
  return <Scale value={useSystemTextScale()}>{children}</Scale>;
}

/** The text size setting, where 1 is the usual size. */
export const useTextScale = () => useContext(Scale);

/** For what never scrolls away: its text grows only a little, to leave the content room. */
export function LimitedText({children}: {children: ReactNode}) {
  return <Limit value={FRAME_TEXT_LIMIT}>{children}</Limit>;
}

/** How far the app must enlarge text by itself, and the most that the system may. */
export function useTextGrowth(ownLimit?: number) {
  const scale = useTextScale();
  const limit = Math.min(useContext(Limit) ?? Infinity, ownLimit ?? Infinity);
  return {
    growth: SYSTEM_SCALES_TEXT ? 1 : Math.min(scale, limit),
    limit: Number.isFinite(limit) ? limit : undefined,
  };
}

export const enlarge = <Type extends {fontSize: number; lineHeight: number}>(
  type: Type,
  growth: number,
) => ({...type, fontSize: type.fontSize * growth, lineHeight: type.lineHeight * growth});

/** The window's width as text finds it: doubling the text size halves the room. */
export const useRoomForText = () => useWindowDimensions().width / useTextScale();
