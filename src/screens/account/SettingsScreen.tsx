import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language, User} from '../../api';
import {
  Card,
  EmergencySheet,
  Header,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  SectionTitle,
  showToast,
} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {useUser} from '../../store/hooks';
import {CreditsRow} from './CreditsRow';
import {DeleteAccountRow} from './DeleteAccountRow';
import {LanguageChoice} from './LanguageChoice';
import {NameRow} from './NameRow';
import {PrivacyCard} from './PrivacyCard';
import {RemindersCard} from './RemindersCard';
import {SignOutRow} from './SignOutRow';
import {useUpdateAccount} from './useUpdateAccount';

export function SettingsScreen() {
  const {t} = useTranslation();
  const user = useUser();

  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <ScrollContent>
        {user && <OfflineNotice />}
        <SectionTitle>{t('account.settings.language')}</SectionTitle>
        <LanguageSetting isSignedIn={user !== undefined} />
        {user && (
          <>
            <SectionTitle>{t('account.settings.account')}</SectionTitle>
            <CredentialsCard user={user} />
            <SectionTitle>{t('account.settings.notifications')}</SectionTitle>
            <RemindersCard isEnabled={user.remindersEnabled} />
          </>
        )}
        <SectionTitle>{t('account.settings.privacy')}</SectionTitle>
        <PrivacyCard isSignedIn={user !== undefined} />
        <SectionTitle>{t('account.settings.about')}</SectionTitle>
        <Card list>
          <EmergencyRow />
          <CreditsRow />
        </Card>
        <Notice message={t('common.disclaimer')} />
        {user && (
          <Card list>
            <SignOutRow />
            <DeleteAccountRow />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

/** The account's language decides the language of emails. */
function LanguageSetting({isSignedIn}: {isSignedIn: boolean}) {
  const {t} = useTranslation();
  const [updateAccount] = useUpdateAccount();

  async function saveLanguage(language: Language) {
    const error = await updateAccount({language});
    if (error) {
      showToast(
        t('account.settings.languageNotSaved', {lng: language}),
        'warning',
      );
    }
  }
  return <LanguageChoice onChange={isSignedIn ? saveLanguage : undefined} />;
}

function CredentialsCard({user}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card list>
      <NameRow displayName={user.displayName} />
      <ListRow
        icon="email-outline"
        title={t('auth.email')}
        description={user.email}
      />
      <ListRow
        icon="lock-outline"
        title={t(
          user.hasPassword ? 'account.password.change' : 'account.password.set',
        )}
        description={
          user.hasPassword ? undefined : t('account.password.setHint')
        }
        onPress={() => navigation.navigate('Password')}
      />
    </Card>
  );
}

function EmergencyRow() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="alarm-light-outline"
        tone="error"
        title={t('common.emergency.title')}
        description={t('account.settings.emergencyHint')}
        onPress={() => setIsOpen(true)}
      />
      <EmergencySheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
