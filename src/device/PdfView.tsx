import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfViewProps {
  uri: string;
  title: string;
  onError(error: unknown): void;
}

export function PdfView({uri, title, onError}: PdfViewProps) {
  return (
    <View style={styles.fill} aria-label={title}>
      <Pdf source={{uri}} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, backgroundColor: 'transparent'}});
