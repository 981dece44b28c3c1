// Short statements, each after a check mark.
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function BulletList({ texts }) {
  return texts.map((text) => (
    <View key={text} style={styles.bullet}>
      <Icon name="checkmark-circle" color="primary" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
