import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  DiscardGuard,
  Header,
  IconButton,
  Notice,
  Screen,
  ScrollContent,
  SectionTitle,
  SubmitButton,
  Text,
} from '../../../components';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAppNavigation} from '../../../navigation/stack';
import {spacing} from '../../../theme';
import type {EditorTarget} from '../routes';
import type {ListingValues} from './listingForm';
import {StepProgress} from './StepProgress';
import {AboutStep} from './steps/AboutStep';
import {ContactStep} from './steps/ContactStep';
import {IdentityStep} from './steps/IdentityStep';
import {PinStep} from './steps/PinStep';
import {ServicesStep} from './steps/ServicesStep';
import {SummaryStep} from './steps/SummaryStep';
import type {EditorStep} from './useEditorSteps';
import {useListingEditor} from './useListingEditor';

interface ListingEditorProps {
  target: EditorTarget;
  defaultValues: ListingValues;
  isPublished?: boolean;
  /** Why the administrator rejected the profile. */
  rejectionReason?: string;
}

export function ListingEditor({
  target,
  defaultValues,
  isPublished = false,
  rejectionReason,
}: ListingEditorProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {form, steps, saveError, completeStep, submit} = useListingEditor(
    target,
    defaultValues,
  );
  const {step} = steps;
  const {isDirty, isSubmitting} = form.formState;
  const isNew = target.mode !== 'edit';
  const titleKey = target.mode === 'create' ? target.kind : target.mode;

  const header = (
    <Header
      title={t(`listing.editor.titles.${titleKey}`)}
      onBack={steps.canGoBack ? steps.goBack : undefined}
      actions={
        steps.canGoBack && (
          <IconButton
            icon="close"
            label={t('common.actions.close')}
            color="onPrimary"
            onPress={navigation.goBack}
          />
        )
      }
    />
  );

  const footer =
    step === 'summary' ? (
      <>
        {isDirty && !isNew && (
          <Text centered variant="small" color="secondary">
            {t('listing.editor.unsaved')}
          </Text>
        )}
        <SubmitButton
          label={t(
            isNew || rejectionReason
              ? 'listing.editor.submit'
              : 'common.actions.save',
          )}
          error={saveError}
          loading={isSubmitting}
          onPress={submit}
        />
      </>
    ) : (
      <Button
        label={t(
          `common.actions.${steps.returnsToSummary ? 'done' : 'continue'}`,
        )}
        onPress={completeStep}
      />
    );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        {/* The key starts each step at the top. */}
        <ScrollContent key={step}>
          {isNew && <StepProgress step={step} />}
          {(isNew || step !== 'summary') && <StepHeading step={step} />}
          {rejectionReason && step === 'summary' ? (
            <Notice
              tone="warning"
              title={t('listing.status.reason')}
              message={rejectionReason}
            />
          ) : null}
          {step === 'identity' && <IdentityStep {...{isNew, isPublished}} />}
          {step === 'about' && <AboutStep />}
          {step === 'services' && <ServicesStep />}
          {step === 'contact' && <ContactStep isPublished={isPublished} />}
          {step === 'pin' && <PinStep />}
          {step === 'summary' && <SummaryStep onOpenStep={steps.openStep} />}
        </ScrollContent>
      </Screen>
      <DiscardGuard isDirty={isDirty} />
    </FormProvider>
  );
}

function StepHeading({step}: {step: EditorStep}) {
  const {t} = useTranslation();
  const title = t(`listing.steps.${step}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <SectionTitle variant="heading">{title}</SectionTitle>
      <Text variant="small" color="secondary">
        {t(`listing.steps.${step}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: spacing.tiny}});
