import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Illustration } from '../../ui/illustrations/Illustration';
import { Screen, screenStyles } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';

interface ProLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A taller frame would crop the sides of the landscape. */
const MIN_ARTWORK_ASPECT_RATIO = 1.65;

/** The frame of the Pro sheet. The artwork shrinks before the content scrolls. */
export function ProLayout({ title, message, footer, children }: ProLayoutProps): ReactElement {
  const { t, direction } = useI18n();
  const navigation = useRootNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const maxHeight = useWindowDimensions().width / MIN_ARTWORK_ASPECT_RATIO;
  return (
    <Screen layout="fullBleed" isScrollable={false} footer={footer}>
      <View style={[styles.artwork, { paddingTop, maxHeight }]}>
        <Illustration
          kind="appreciate"
          style={[StyleSheet.absoluteFill, direction === 'ltr' && styles.mirrored]}
        />
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        <View style={styles.texts}>
          <Heading variant="display">{title}</Heading>
          <Text isSecondary>{message}</Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 20,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  // Keeps the flowers on the side opposite the close button.
  mirrored: { transform: [{ scaleX: -1 }] },
  content: { paddingTop: spacing.xl },
  texts: { gap: spacing.xs },
});
