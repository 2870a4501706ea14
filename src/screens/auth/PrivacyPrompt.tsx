import {useTranslation} from 'react-i18next';
import {useOpenLegalPage} from '../account/useOpenLegalPage';
import {FooterPrompt} from './AuthCard';

export function PrivacyPrompt() {
  const {t} = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <FooterPrompt
      question={t('auth.privacyIntro')}
      label={t('account.privacyNotice')}
      onPress={() => openLegalPage('privacy')}
    />
  );
}
