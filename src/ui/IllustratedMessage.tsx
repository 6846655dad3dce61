import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../domain/enums';
import { ArchIllustration } from './illustrations/ArchIllustration';
import { Heading, Text } from './Text';
import { spacing, useIsLargeText } from './theme/theme';

interface IllustratedMessageProps {
  illustration: Kind;
  title: string;
  message?: string;
  size?: 'regular' | 'large';
  /** Shown below the text, typically the one action. */
  children?: ReactNode;
}

/** Centers a picture and a sentence in the spare height: first-run pages, empty and error states. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  size = 'regular',
  children,
}: IllustratedMessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isLarge = size === 'large';
  return (
    <View style={styles.container}>
      <ArchIllustration kind={illustration} maxHeight={isLarge ? 382 : 240} />
      <View style={styles.texts}>
        <Heading variant={isLarge && !isLargeText ? 'display' : 'prompt'} align="center">
          {title}
        </Heading>
        {message !== undefined && (
          <Text align="center" isSecondary>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  texts: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.sm },
});
