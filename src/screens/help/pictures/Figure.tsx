import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CustomBlockRenderer, TNode} from 'react-native-render-html';
import Svg, {G} from 'react-native-svg';
import {type PictureName, readPictureName} from '#common/help';
import {space} from '../../../theme/tokens';
import {cablePictures} from './cables';
import {modemPictures} from './modem';
import {GRID} from './parts';
import {tvPictures} from './tv';

const PICTURES: Record<PictureName, ReactNode> = {
  ...modemPictures,
  ...cablePictures,
  ...tvPictures,
};

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: GRID.width / GRID.height,
    alignSelf: 'center',
    marginVertical: space.sm,
  },
});

const wordsOf = (node: TNode): string =>
  node.type === 'text' ? node.data : node.children.map(wordsOf).join('');

/** One of the app's drawings. One that only a later release has is shown as its alt text. */
export const Figure: CustomBlockRenderer = ({TDefaultRenderer, ...props}) => {
  const name = readPictureName(props.tnode.attributes['data-picture']);
  if (!name) {
    return <TDefaultRenderer {...props} />;
  }
  return (
    <View accessible role="img" aria-label={wordsOf(props.tnode)} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID.width} ${GRID.height}`} aria-hidden>
        <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {PICTURES[name]}
        </G>
      </Svg>
    </View>
  );
};
