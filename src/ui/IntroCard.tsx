import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Kind } from '../domain/enums';
import { HeroCard } from './HeroCard';
import { Heading, Text } from './Text';
import { spacing } from './theme/theme';

interface IntroCardProps {
  illustration: Kind;
  title: string;
  message: string;
}

/** Explains the list below it. Unlike a bare `HeroCard`, it takes no spare height. */
export function IntroCard({ illustration, title, message }: IntroCardProps): ReactElement {
  return (
    <View>
      <HeroCard kind={illustration} minArtworkHeight={124}>
        <View style={styles.texts}>
          <Heading variant="quote">{title}</Heading>
          <Text variant="label" isSecondary>
            {message}
          </Text>
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
