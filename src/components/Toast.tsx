import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {createStyles, radii, shadows, spacing} from '../theme';
import {Notice} from './Notice';

type ToastTone = 'success' | 'info' | 'warning';

export function showToast(message: string, tone: ToastTone = 'success') {
  Toast.show({type: tone, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({tone, message}: {tone: ToastTone; message?: string}) {
  const styles = useStyles();
  return message ? (
    <View style={styles.toast}>
      <Notice tone={tone} title={message} />
    </View>
  ) : null;
}

const toastConfig: ToastConfig = {
  success: ({text1}) => <ToastCard tone="success" message={text1} />,
  info: ({text1}) => <ToastCard tone="info" message={text1} />,
  warning: ({text1}) => <ToastCard tone="warning" message={text1} />,
};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + 56} />;
}

const useStyles = createStyles(() => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.margin,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
}));
