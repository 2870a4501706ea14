import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {ListRow, Sheet, showToast, SubmitButton} from '../../components';
import {createResolver} from '../../utils/forms';
import {NameField} from '../auth/fields';
import {displayNameSchema} from '../auth/steps';
import {useUpdateAccount} from './useUpdateAccount';

const resolver = createResolver(z.object({displayName: displayNameSchema}));

export function NameRow({displayName}: {displayName: string}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [updateAccount, {isLoading, error, reset}] = useUpdateAccount();
  const form = useForm({defaultValues: {displayName}, resolver});

  function openSheet() {
    form.reset({displayName});
    reset();
    setIsOpen(true);
  }

  const saveName = form.handleSubmit(async values => {
    const saveError = await updateAccount(values);
    if (!saveError) {
      setIsOpen(false);
      showToast(t('account.settings.nameSaved'));
    }
  });

  return (
    <>
      <ListRow
        icon="account-outline"
        title={t('auth.name')}
        description={displayName}
        onPress={openSheet}
      />
      <Sheet
        title={t('auth.name')}
        closeLabel={t('common.actions.cancel')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <SubmitButton
            label={t('common.actions.save')}
            loading={isLoading}
            error={error}
            onPress={saveName}
          />
        }>
        <NameField
          hideLabel
          control={form.control}
          name="displayName"
          returnKeyType="done"
          onSubmitEditing={() => saveName()}
        />
      </Sheet>
    </>
  );
}
