import type {Language} from '../../api';
import {SegmentedTabs} from '../../components';
import {useLanguage} from '../../i18n/useLanguage';
import {useAppDispatch} from '../../store/hooks';
import {languageSelected} from '../../store/preferencesSlice';

/** Each language has its own name, so that a user can find theirs in either. */
const options: {value: Language; label: string}[] = [
  {value: 'sq', label: 'Shqip'},
  {value: 'en', label: 'English'},
];

/** Switches the app's language at once. */
export function LanguageChoice({
  onChange,
}: {
  onChange?(language: Language): void;
}) {
  const dispatch = useAppDispatch();
  return (
    <SegmentedTabs
      isChoice
      options={options}
      value={useLanguage()}
      onChange={language => {
        dispatch(languageSelected(language));
        onChange?.(language);
      }}
    />
  );
}
