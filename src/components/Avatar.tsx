import {Image, StyleSheet, View} from 'react-native';
import {useApiUrl} from '../api/ApiUrlContext';
import {createStyles} from '../theme';
import {getInitials} from '../utils/text';
import {Icon} from './Icon';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  /** A path relative to the API's address, or a local image's URI. */
  photoUrl?: string;
  isClinic?: boolean;
  size?: number;
}

/** A photo over the initials or clinic icon, which show while it loads or if it fails. */
export function Avatar({name, photoUrl, isClinic, size = 52}: AvatarProps) {
  const styles = useStyles();
  const apiUrl = useApiUrl();
  const uri = photoUrl?.startsWith('/') ? apiUrl + photoUrl : photoUrl;
  const shape = {
    width: size,
    height: size,
    borderRadius: isClinic ? size * 0.27 : size / 2,
  };

  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {isClinic ? (
        <Icon name="hospital-building" size={size / 2} />
      ) : (
        <Text
          variant={size >= 72 ? 'display' : size >= 52 ? 'title' : 'body'}
          weight="bold"
          color="link"
          maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </Text>
      )}
      {uri && (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));
