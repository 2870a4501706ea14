import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components';
import {createStyles, radii, spacing} from '../../../theme';
import {editorSteps, type EditorStep} from './useEditorSteps';

export function StepProgress({step}: {step: EditorStep}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const current = editorSteps.indexOf(step) + 1;
  const total = editorSteps.length;
  const label = t('listing.editor.progress', {current, total});

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={styles.progress}>
      {editorSteps.map((name, index) => (
        <View
          key={name}
          style={[styles.segment, index < current && styles.reached]}
        />
      ))}
      <Text
        variant="caption"
        weight="medium"
        color="secondary"
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingTop: spacing.tiny,
  },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: {backgroundColor: colors.link},
  label: {marginLeft: spacing.small},
}));
