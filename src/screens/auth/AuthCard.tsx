import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Logo, ScrollContent, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing} from '../../theme';
import type {AuthFlow} from './useAuthFlow';

export interface StepProps {
  flow: AuthFlow;
  /** Why the user is asked to sign in. */
  reason?: string;
}

interface AuthCardProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The card of one step, under the logo. */
export function AuthCard({title, subtitle, footer, children}: AuthCardProps) {
  useAnnouncement(title);

  return (
    <ScrollContent headerExtension={176} contentContainerStyle={styles.content}>
      <View style={styles.logo}>
        <Logo large />
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </Card>
      {footer}
    </ScrollContent>
  );
}

/** A question with the link that answers it, under the card. */
export function FooterPrompt({
  question,
  label,
  onPress,
}: {
  question: string;
  label: string;
  onPress(): void;
}) {
  return (
    <View style={styles.prompt}>
      <Text centered variant="small" color="secondary">
        {question}
      </Text>
      <Button
        compact
        variant="text"
        label={label}
        onPress={onPress}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  logo: {alignItems: 'center', paddingBottom: spacing.margin * 2},
  card: {padding: spacing.margin + spacing.tiny, borderRadius: radii.panel},
  heading: {gap: spacing.tiny},
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {paddingHorizontal: spacing.tiny},
});
