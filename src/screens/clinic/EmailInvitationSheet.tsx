import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {api, getErrorCode, type InvitationInput} from '../../api';
import {invitationInputSchema} from '../../api/schemas.generated';
import {
  FormTextField,
  Sheet,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {applyFieldErrors, createResolver} from '../../utils/forms';

const resolver = createResolver(
  z.object({
    email: invitationInputSchema.shape.email.unwrap().trim().min(1),
  }),
);

interface EmailInvitationSheetProps {
  clinicId: string;
  invitation: Omit<InvitationInput, 'email'>;
  title: string;
  /** What the invitee will be able to do. */
  message: string;
  isOpen: boolean;
  onClose(): void;
}

export function EmailInvitationSheet({
  clinicId,
  invitation,
  message,
  ...sheetProps
}: EmailInvitationSheetProps) {
  const {t} = useTranslation();
  const form = useForm({resolver, defaultValues: {email: ''}});
  const [createInvitation, creation] = api.useCreateInvitationMutation();
  const isFieldError = getErrorCode(creation.error) === 'validation_failed';

  const sendInvitation = form.handleSubmit(async ({email}) => {
    const {error} = await createInvitation({
      id: clinicId,
      invitationInput: {...invitation, email},
    });
    if (error) {
      applyFieldErrors(form, error);
      return;
    }
    form.reset();
    sheetProps.onClose();
    showToast(t('clinic.invite.sent'));
  });

  return (
    <Sheet
      {...sheetProps}
      closeLabel={t('common.actions.cancel')}
      onHidden={creation.reset}
      footer={
        <SubmitButton
          label={t('clinic.invite.send')}
          loading={creation.isLoading}
          error={isFieldError ? undefined : creation.error}
          onPress={sendInvitation}
        />
      }>
      <Text variant="small" color="secondary">
        {message}
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        icon="email-outline"
        label={t('clinic.invite.email')}
        hint={t('clinic.invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => sendInvitation()}
      />
    </Sheet>
  );
}
