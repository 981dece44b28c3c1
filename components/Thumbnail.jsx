// A stored photo, or an icon where there is none or the file does not load.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useStorage } from '@/context/StorageContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { getImageUri } from '@/operations/imageFiles';

import { Icon } from './Icon';

export function Thumbnail({ path, iconSize = 20, style = baseStyles.small }) {
  const styles = useStyles();
  const uri = getImageUri(useStorage(), path);
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Icon name="pricetag-outline" size={iconSize} color="textSecondary" />
      {uri && (
        <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
}

const baseStyles = StyleSheet.create({
  small: { width: 44, height: 44, borderRadius: 10 },
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
