import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useDevice} from '../../device';
import {useLanguage} from '../../i18n/useLanguage';

interface DateButtonProps {
  value: string;
  minimumDate?: string;
  onChange(date: string): void;
}

/** Opens the system's date picker, to reach a day beyond a strip's two weeks. */
export function DateButton({value, minimumDate, onChange}: DateButtonProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDevice();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('inbox.otherDate');

  return (
    <>
      <Button
        compact
        variant="tonal"
        icon="calendar-month-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...{value, minimumDate, language}}
          mode="date"
          title={label}
          confirmLabel={t('common.actions.done')}
          cancelLabel={t('common.actions.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
