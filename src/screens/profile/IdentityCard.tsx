import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Provider, ProviderCard} from '../../api';
import {
  Button,
  ButtonRow,
  Card,
  ProviderAvatar,
  Text,
  useDirections,
} from '../../components';
import {useLinks} from '../../hooks/useLinks';
import {useNow} from '../../hooks/useNow';
import {useFormat} from '../../i18n/format';
import {spacing} from '../../theme';
import {getToday, toLocalDate, toLocalTime} from '../../utils/time';
import {useProviderSubtitle} from './useProviderSubtitle';

/** Beyond either limit, words would break beside the avatar, so the texts go below it. */
const maxInlineNameLength = 30;
const maxInlineFontScale = 1.3;

/** Shows nothing once the change that the server predicted has passed, as on a stored profile. */
function OpenStatus({provider: {openUntil, opensAt}}: {provider: Provider}) {
  const {t} = useTranslation();
  const {formatInlineDateTime} = useFormat();
  const now = useNow();
  const nextChange = openUntil ?? opensAt;
  if (!nextChange || Date.parse(nextChange) <= now) {
    return null;
  }

  const time =
    toLocalDate(nextChange) === getToday()
      ? t('profile.atTime', {time: toLocalTime(nextChange)})
      : formatInlineDateTime(nextChange);
  return (
    <Text variant="small" color="secondary">
      <Text
        variant="small"
        weight="medium"
        color={openUntil ? 'success' : 'warning'}>
        {t(openUntil ? 'profile.openNow' : 'common.calendar.closed')}
      </Text>
      {' · '}
      {t(openUntil ? 'profile.closes' : 'profile.opens', {time})}
    </Text>
  );
}

/** Given only a search card, it has no languages, opening status or directions. */
export function IdentityCard({provider}: {provider: Provider | ProviderCard}) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  const {openDirections, directionsDialog} = useDirections();
  const subtitle = useProviderSubtitle(provider);
  const profile = 'address' in provider ? provider : undefined;
  const {fontScale} = useWindowDimensions();
  const isStacked =
    provider.name.length > maxInlineNameLength ||
    fontScale > maxInlineFontScale;

  return (
    <Card style={styles.card}>
      <View style={[styles.identity, !isStacked && styles.inline]}>
        <ProviderAvatar provider={provider} size={isStacked ? 56 : 80} />
        <View style={styles.texts}>
          <Text role="heading" variant={isStacked ? 'title' : 'heading'}>
            {provider.name}
          </Text>
          <Text variant="small" weight="medium" color="link">
            {subtitle}
          </Text>
          {profile && profile.languages.length > 0 && (
            <Text variant="small" color="secondary">
              {profile.languages
                .map(language => t(`common.spokenLanguages.${language}`))
                .join(', ')}
            </Text>
          )}
          {profile && <OpenStatus provider={profile} />}
        </View>
      </View>
      <ButtonRow equal>
        <Button
          compact
          variant="tonal"
          icon="phone"
          label={t('common.actions.call')}
          onPress={() => dial(provider.phone)}
        />
        <Button
          compact
          variant="tonal"
          icon="directions"
          label={t('common.actions.directions')}
          disabled={!profile}
          onPress={() => profile && openDirections(profile)}
        />
      </ButtonRow>
      {directionsDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.margin},
  identity: {gap: 14},
  inline: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1, gap: 1},
});
